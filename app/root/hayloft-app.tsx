import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppNavigation, type AppNavigationProps } from '@/app/navigation/app-navigation';
import { ErrorBoundary } from '@/app/root/error-boundary';
import { QueryProvider } from '@/app/root/query-provider';
import { SessionProvider } from '@/app/root/session-provider';
import { StartupGate } from '@/app/root/startup-gate';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/lib/services/services';

interface HayloftAppProps extends AppNavigationProps {
  services: Services;
}

export function HayloftApp({ services, initialState }: HayloftAppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StartupGate>
              <ErrorBoundary>
                <SessionProvider>
                  <QueryProvider>
                    <AppNavigation initialState={initialState} />
                  </QueryProvider>
                </SessionProvider>
              </ErrorBoundary>
            </StartupGate>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
