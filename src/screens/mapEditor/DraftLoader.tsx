import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useServices } from '../../hooks/useServices';
import type { RouteParams } from '../../navigation/routes';

interface DraftLoaderProps {
  params: RouteParams['MapEditor'];
  draftId: string;
}

/** Opens a saved map as `draftId`, with any edits that were left unsaved or with a ride's suggestion. */
export function DraftLoader({ params, draftId }: DraftLoaderProps) {
  const { mapEditor, mapLibrary, sessionTuner, suggestionReview } = useServices();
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
    gcTime: 0,
  });

  useEffect(() => {
    if (!query.data) return;
    const { fuelMap, storedDraft, suggestion } = query.data;
    mapEditor.open(fuelMap, draftId, storedDraft);
    if (suggestion) sessionTuner.openSuggestion(suggestion);
  }, [mapEditor, sessionTuner, query.data, draftId]);

  return (
    <Screen title="Map">
      <QueryContent query={query}>
        {(fuelMap) =>
          fuelMap ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon="th"
              title="This map was deleted"
              detail="Go back and open another map."
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
