import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useServices } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import { PreviewForm } from './PreviewForm';
import { TableOptions } from './TableOptions';

function PreviewScreen({ route, navigation }: RouteProps<'MapImport'>) {
  const { source, tableIndex = 0 } = route.params;
  const { mapImporter } = useServices();
  const query = useQuery({
    // A controller that connects meanwhile can have another grid.
    queryKey: ['controllerMaps', 'importPreview', route.key],
    queryFn: () => mapImporter.loadPreview(source, tableIndex),
    subscribed: useIsFocused(),
  });
  const isConversion = source.kind === 'conversion';
  const title = isConversion ? 'Convert a copy' : 'Import map';

  if (!query.data) {
    return (
      <Screen title={title} subtitle={source.name}>
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return (
    <PreviewForm
      title={title}
      subtitle={source.name}
      preview={query.data}
      confirmLabel={isConversion ? 'Save and review the write' : 'Add to maps'}
      onSaved={(mapId) =>
        isConversion
          ? navigation.replace('MapWrite', { source: 'library', mapId })
          : navigation.popTo('MapLibrary', { newMapId: mapId })
      }
    />
  );
}

export function MapImportScreen(props: RouteProps<'MapImport'>) {
  const { source, tableIndex } = props.route.params;
  if (source.tables.length === 1 || tableIndex !== undefined) return <PreviewScreen {...props} />;
  return (
    <Screen title="Choose a table" subtitle={source.name}>
      <TableOptions
        tables={source.tables}
        onSelect={(index) => props.navigation.push('MapImport', { source, tableIndex: index })}
      />
    </Screen>
  );
}
