import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useServices } from '../../hooks/useServices';

/**
 * Keeps a saved map open in the editor while mounted, with any edits that were left unsaved.
 * `draft` is undefined until `query` finds it.
 */
export function useMapDraft(mapId: string) {
  const { mapEditor, mapLibrary } = useServices();
  const draftId = useId();
  const draft = useFocusedStore(mapEditor.store, ({ drafts }) =>
    drafts.find(({ id }) => id === draftId),
  );
  const isOpen = draft !== undefined;
  const query = useQuery({
    // `draftId` bypasses the cache, whose copy of the map can be older than the last save.
    queryKey: ['fuelMaps', mapId, draftId],
    async queryFn() {
      const fuelMap = await mapLibrary.find(mapId);
      return fuelMap && { fuelMap, storedDraft: await mapEditor.findStoredDraft(fuelMap) };
    },
    enabled: !isOpen,
    gcTime: 0,
  });

  useEffect(() => {
    if (query.data && !isOpen) mapEditor.open(query.data.fuelMap, draftId, query.data.storedDraft);
  }, [mapEditor, query.data, isOpen, draftId]);
  useEffect(() => () => mapEditor.close(draftId), [mapEditor, draftId]);

  return { draft, query };
}
