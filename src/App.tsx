import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppShell } from './AppShell';
import { DoubleTapGuard } from './components/controls/DoubleTapGuard';
import { ErrorState } from './components/feedback/ErrorState';
import { SafeBackground } from './components/layout/SafeBackground';
import { RestartContext, useServicesLifecycle } from './hooks/useServicesLifecycle';
import type { AppDependencies } from './platform/appDependencies';
import { FONT_ASSETS } from './theme/typography';

void SplashScreen.preventAutoHideAsync();

function FailureScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <SafeBackground>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </SafeBackground>
  );
}

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const { startup, restart } = useServicesLifecycle(dependencies);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = startup.status === 'starting' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  function renderContent() {
    if (isLoading) return <SafeBackground />;
    if (startup.status === 'failed') {
      return <FailureScreen error={startup.error} resetErrorBoundary={restart} />;
    }
    // The services are outside the boundary, so a render error does not end a recording or a write.
    return (
      <ErrorBoundary FallbackComponent={FailureScreen}>
        <RestartContext value={restart}>
          <AppShell services={startup.services} />
        </RestartContext>
      </ErrorBoundary>
    );
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DoubleTapGuard>{renderContent()}</DoubleTapGuard>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
