import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useMapDraft } from './useMapDraft';
import type { RouteProps } from '../../navigation/routes';
import { DraftEditor } from './DraftEditor';

export function MapEditorScreen({ route }: RouteProps<'MapEditor'>) {
  const { draft, query } = useMapDraft(route.params);
  if (draft) return <DraftEditor draft={draft} operatingPoint={route.params.operatingPoint} />;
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
