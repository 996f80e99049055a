import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { Appearance } from './components/Appearance';
import { ErrorBoundary } from './components/ErrorBoundary';
import { Toasts } from './components/toast';
import { Gestures } from './device/Gestures';
import { Root } from './navigation/Root';
import { queryClient } from './queries/client';
import { start } from './start';
import { store } from './store';

void SplashScreen.preventAutoHideAsync();

function useStarted(): boolean {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const starting = start().finally(() => {
      setStarted(true);
      SplashScreen.hide();
    });
    return () => void starting.then((stop) => stop());
  }, []);
  return started;
}

export function App(): ReactNode {
  if (!useStarted()) return null;
  return (
    <Gestures>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider>
            <Appearance>
              <ErrorBoundary>
                <Root />
              </ErrorBoundary>
              <Toasts />
            </Appearance>
          </SafeAreaProvider>
        </QueryClientProvider>
      </StoreProvider>
    </Gestures>
  );
}
