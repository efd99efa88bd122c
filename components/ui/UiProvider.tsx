import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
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

// Paper's default icon is an image without a label. Its buttons have their own labels.
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <MaterialDesignIcons
      aria-hidden
      name={name as MaterialDesignIconsIconName}
      size={size}
      color={color}
    />
  ),
};

/** Sheets render at this level of the tree, so their content sees only the contexts above it. */
export function UiProvider({ colorScheme, children }: UiProviderProps): ReactElement {
  return (
    <PaperProvider
      settings={PAPER_SETTINGS}
      theme={colorScheme === 'dark' ? darkTheme : lightTheme}
    >
      <ToastProvider>
        <ConfirmProvider>
          <SheetProvider>{children}</SheetProvider>
        </ConfirmProvider>
      </ToastProvider>
    </PaperProvider>
  );
}
