import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useMapDraft } from '../../hooks/useMapDraft';
import type { RouteProps } from '../../navigation/routes';
import { DraftEditor } from './DraftEditor';

export function MapEditorScreen({ route }: RouteProps<'MapEditor'>) {
  const { draft, query } = useMapDraft(route.params.mapId);
  if (draft) return <DraftEditor draft={draft} />;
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
