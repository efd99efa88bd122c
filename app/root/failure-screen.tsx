import type { ReactElement } from 'react';
import { PaperProvider } from 'react-native-paper';

import { SystemBars } from '@/app/root/system-bars';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { darkTheme, lightTheme } from '@/constants/themes';
import { useColorSchemePreference } from '@/hooks/useColorSchemePreference';

interface FailureScreenProps {
  title: string;
  onRetry: () => void;
}

export function FailureScreen({ title, onRetry }: FailureScreenProps): ReactElement {
  return (
    <PaperProvider theme={useColorSchemePreference() === 'dark' ? darkTheme : lightTheme}>
      <SystemBars />
      <Screen>
        <ErrorState
          title={title}
          message="Everything you saved is still on this phone, including changes that haven’t synced yet."
          onRetry={onRetry}
        />
      </Screen>
    </PaperProvider>
  );
}
