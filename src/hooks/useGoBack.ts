import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that closes the calling screen, and does nothing once that is closing. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    // `goBack` on a screen that was already popped would pop the one under it.
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
