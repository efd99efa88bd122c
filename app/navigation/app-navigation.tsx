import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { LinkHandler } from '@/app/navigation/link-handler';
import { RootNavigator } from '@/app/navigation/root-navigator';
import { SystemBars } from '@/app/root/system-bars';
import { RemovedHouseholdToast } from '@/components/household/RemovedHouseholdToast';
import { RejectionToasts } from '@/components/sync/RejectionToasts';
import { UiProvider } from '@/components/ui/UiProvider';
import { useColorSchemePreference } from '@/hooks/useColorSchemePreference';

export interface AppNavigationProps {
  /** Opens on these screens instead of the first one. */
  initialState?: InitialState;
}

export function AppNavigation({ initialState }: AppNavigationProps): ReactElement {
  const colorScheme = useColorSchemePreference();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      initialState={initialState}
      theme={colorScheme === 'dark' ? DarkTheme : DefaultTheme}
      onReady={() => setIsReady(true)}
    >
      <UiProvider colorScheme={colorScheme}>
        <SystemBars />
        <RootNavigator />
        <RejectionToasts />
        <RemovedHouseholdToast />
        {isReady && <LinkHandler />}
      </UiProvider>
    </NavigationContainer>
  );
}
