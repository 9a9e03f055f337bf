import { useEffect, useId } from 'react';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import { DraftEditor } from './DraftEditor';
import { DraftLoader } from './DraftLoader';

export function MapEditorScreen({ route: { params } }: RouteProps<'MapEditor'>) {
  const { mapEditor } = useServices();
  const draftId = useId();
  const draft = useFocusedStore(mapEditor.store, ({ drafts }) =>
    drafts.find(({ id }) => id === draftId),
  );
  useEffect(() => () => mapEditor.close(draftId), [mapEditor, draftId]);

  return draft ? (
    <DraftEditor draft={draft} operatingPoint={params.operatingPoint} />
  ) : (
    <DraftLoader params={params} draftId={draftId} />
  );
}
