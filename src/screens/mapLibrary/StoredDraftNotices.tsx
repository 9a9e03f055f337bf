import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utils/format';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';

function DraftNotices() {
  const navigation = useNavigation();
  const { data: drafts } = useQuery({
    queryKey: ['mapDrafts', 'fuelMaps'],
    queryFn: useServices().mapEditor.listStoredDrafts,
    // A cached list would briefly offer the draft that was just saved or discarded.
    gcTime: 0,
  });
  return drafts?.map(({ savedMap, changeCount }) => (
    <Notice
      key={savedMap.id}
      tone="warning"
      title={savedMap.name}
      detail={formatCount(changeCount, 'unsaved change')}
    >
      <Button
        isCompact
        label="Continue editing"
        onPress={() => navigation.navigate('MapEditor', { mapId: savedMap.id })}
      />
    </Notice>
  ));
}

/** Offers each map that was being edited when the app was closed. */
export function StoredDraftNotices() {
  // Under the editor, every edit would refetch the list.
  return useIsFocused() && <DraftNotices />;
}
