import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../../utils/format';
import { useAction, type Action } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';

/** Opens the editor on the map that is on the bike, with a ride's suggestion. */
export function useOpenSuggestion(): Action<[sessionId: string]> {
  const { dialogs, suggestionReview } = useServices();
  const navigation = useNavigation();
  return useAction(async (sessionId: string) => {
    const isReady = await suggestionReview.prepareMap(sessionId, ({ savedMap, changeCount }) =>
      dialogs.confirm({
        title: 'Save your edits first?',
        detail: `“${savedMap.name}” has ${formatCount(changeCount, 'unsaved change')}. Your edits will be kept in Maps, and left out of this review.`,
        confirmLabel: 'Save',
      }),
    );
    if (isReady && navigation.isFocused()) navigation.navigate('MapEditor', { sessionId });
  });
}
