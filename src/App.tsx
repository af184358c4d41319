import { useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CaptureProvider } from './components/capture/CaptureProvider';
import { DialogProvider, ToastHost } from './design-system';
import { RootNavigator } from './navigation/RootNavigator';
import { AppearanceProvider } from './screens/Launch/AppearanceProvider';
import { ErrorBoundary } from './screens/Launch/ErrorBoundary';
import { LaunchGate } from './screens/Launch/LaunchGate';
import { ThumbnailGenerator } from './screens/shared/tactic/ThumbnailGenerator';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { createAppStores } from './state/appStores';
import { AppStoresContext } from './state/hooks';

export function App({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createAppStores(services));
  return (
    <ServicesContext value={services}>
      <AppStoresContext value={stores}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppearanceProvider>
            <LaunchGate>
              <ErrorBoundary>
                <CaptureProvider>
                  <DialogProvider>
                    <ThumbnailGenerator>
                      <RootNavigator />
                    </ThumbnailGenerator>
                  </DialogProvider>
                </CaptureProvider>
              </ErrorBoundary>
            </LaunchGate>
            <ToastHost />
          </AppearanceProvider>
        </SafeAreaProvider>
      </AppStoresContext>
    </ServicesContext>
  );
}
