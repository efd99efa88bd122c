import type { ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { ConfirmProvider } from '@/components/ui/ConfirmProvider';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { ToastProvider } from '@/components/ui/ToastProvider';
import type { ColorScheme } from '@/constants/colors';
import { darkTheme, lightTheme } from '@/constants/themes';

interface UiProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Sheets render at this level of the tree, so their content sees only the contexts above it. */
export function UiProvider({ colorScheme, children }: UiProviderProps): ReactElement {
  return (
    <PaperProvider theme={colorScheme === 'dark' ? darkTheme : lightTheme}>
      <ToastProvider>
        <ConfirmProvider>
          <SheetProvider>{children}</SheetProvider>
        </ConfirmProvider>
      </ToastProvider>
    </PaperProvider>
  );
}
