import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useServices } from './useServices';

/** While `isActive`, leaving the screen by any route waits for `confirmLeave` to resolve to true. */
export function useLeaveGuard(isActive: boolean, confirmLeave: () => Promise<boolean>): void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data }) => {
    confirmLeave().then((shouldLeave) => {
      if (shouldLeave) navigation.dispatch(data.action);
    }, dialogs.showError);
  });
}
