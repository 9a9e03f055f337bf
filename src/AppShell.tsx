import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { DialogHost } from './components/dialog/DialogHost';
import { PaletteProvider } from './components/layout/PaletteProvider';
import { AutomaticStopNotice } from './components/recording/AutomaticStopNotice';
import { SafeBackground } from './components/layout/SafeBackground';
import { useDatabaseQueryClient } from './hooks/useDatabaseQueryClient';
import { useServices } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';

export function AppShell() {
  const queryClient = useDatabaseQueryClient();
  const { logger } = useServices();
  useEffect(() => () => logger.logEvent('screens unmounted'), [logger]);
  return (
    <QueryClientProvider client={queryClient}>
      <PaletteProvider>
        <DialogHost>
          <SafeBackground>
            <AutomaticStopNotice />
            <RootNavigator />
          </SafeBackground>
        </DialogHost>
      </PaletteProvider>
    </QueryClientProvider>
  );
}
