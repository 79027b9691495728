import {QueryClientProvider} from '@tanstack/react-query';
import type {PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {PlatformContext} from '../platform/PlatformContext';
import type {PlatformServices} from '../platform/PlatformServices';
import {getAppServices} from '../services/getAppServices';
import {ServicesContext} from '../services/ServicesContext';
import {UiProvider} from '../ui/UiProvider';

export function AppProviders({
  platform,
  children,
}: PropsWithChildren<{platform: PlatformServices}>) {
  const services = getAppServices(platform);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <ServicesContext value={services}>
              <StoreProvider store={services.store}>
                <QueryClientProvider client={services.queryClient}>
                  <I18nextProvider i18n={services.i18n}>
                    <UiProvider>{children}</UiProvider>
                  </I18nextProvider>
                </QueryClientProvider>
              </StoreProvider>
            </ServicesContext>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
