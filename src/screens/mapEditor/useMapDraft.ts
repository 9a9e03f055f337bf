import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useServices } from '../../hooks/useServices';
import type { RouteParams } from '../../navigation/routes';

/**
 * Keeps a saved map open in the editor while mounted, with any edits that were left unsaved or with
 * a ride's suggestion. `draft` is undefined until `query` finds it.
 */
export function useMapDraft(params: RouteParams['MapEditor']) {
  const { mapEditor, mapLibrary, sessionTuner, suggestionReview } = useServices();
  const draftId = useId();
  const draft = useFocusedStore(mapEditor.store, ({ drafts }) =>
    drafts.find(({ id }) => id === draftId),
  );
  const isOpen = draft !== undefined;
  const query = useQuery({
    // `draftId` bypasses the cache, whose copy of the map can be older than the last save.
    queryKey: ['fuelMaps', params, draftId],
    async queryFn() {
      if ('sessionId' in params) {
        const review = await suggestionReview.load(params.sessionId);
        return review && { ...review, storedDraft: null };
      }
      const fuelMap = await mapLibrary.find(params.mapId);
      if (!fuelMap) return null;
      return { fuelMap, storedDraft: await mapEditor.findStoredDraft(fuelMap), suggestion: null };
    },
    enabled: !isOpen,
    gcTime: 0,
  });

  useEffect(() => {
    if (!query.data || isOpen) return;
    const { fuelMap, storedDraft, suggestion } = query.data;
    mapEditor.open(fuelMap, draftId, storedDraft);
    if (suggestion) sessionTuner.openSuggestion(suggestion);
  }, [mapEditor, sessionTuner, query.data, isOpen, draftId]);
  useEffect(() => () => mapEditor.close(draftId), [mapEditor, draftId]);

  return { draft, query };
}
