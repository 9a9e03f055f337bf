import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import { DialogHost } from './components/dialog/DialogHost';
import { PaletteProvider } from './components/layout/PaletteProvider';
import { AutomaticStopNotice } from './components/recording/AutomaticStopNotice';
import { RecordingBanner } from './components/recording/RecordingBanner';
import { SafeBackground } from './components/layout/SafeBackground';
import { useDatabaseQueryClient } from './hooks/useDatabaseQueryClient';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/createServices';
import { pickScreenServices } from './services/screenServices';

/** Everything that lives as long as one set of services. */
export function AppShell({ services }: { services: Services }) {
  const queryClient = useDatabaseQueryClient(services.database);
  const screenServices = useMemo(() => pickScreenServices(services), [services]);
  return (
    <ServicesContext value={screenServices}>
      <QueryClientProvider client={queryClient}>
        <PaletteProvider>
          <DialogHost>
            <SafeBackground>
              <RecordingBanner />
              <AutomaticStopNotice />
              <RootNavigator />
            </SafeBackground>
          </DialogHost>
        </PaletteProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
