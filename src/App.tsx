import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppShell } from './AppShell';
import { DoubleTapGuard } from './components/controls/DoubleTapGuard';
import { SafeBackground } from './components/layout/SafeBackground';
import { ICON_FONT_ASSETS } from './components/text/Icon';
import { RestartContext } from './hooks/useRestartApp';
import { ServicesContext } from './hooks/useServices';
import { RenderFailureScreen } from './screens/failure/RenderFailureScreen';
import { StartupFailureScreen } from './screens/failure/StartupFailureScreen';
import type { AppRuntime } from './services/appRuntime';
import { FONT_ASSETS } from './theme/typography';

void SplashScreen.preventAutoHideAsync();

export function App({ runtime }: { runtime: AppRuntime }) {
  const state = useStore(runtime.store);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const isSettled = state.status === 'started' || state.status === 'failed';
  const isReady = isSettled && (areFontsLoaded || fontError !== null);

  useEffect(() => runtime.start(), [runtime]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  function renderContent() {
    if (!isReady) return <SafeBackground />;
    if (state.status === 'failed') {
      return <StartupFailureScreen error={state.error} runtime={runtime} />;
    }
    return (
      <ServicesContext key={state.startCount} value={state.screenServices}>
        <ErrorBoundary
          FallbackComponent={RenderFailureScreen}
          onError={(error) => state.services.logger.logError('render', error)}
        >
          <RestartContext value={runtime.restart}>
            <AppShell />
          </RestartContext>
        </ErrorBoundary>
      </ServicesContext>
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
