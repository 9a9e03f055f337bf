import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `isActive`, leaving the screen by any route waits for `confirmLeave` to resolve to true. */
export function useLeaveGuard(isActive: boolean, confirmLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data }) => {
    void confirmLeave().then((shouldLeave) => {
      if (shouldLeave) navigation.dispatch(data.action);
    });
  });
}
