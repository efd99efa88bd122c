import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { UiProvider } from '@/components/ui/UiProvider';
import { LOCALE_SETTINGS } from '@/dev/testing/factories';
import { DeviceLocaleContext } from '@/hooks/useFormatter';

/** Renders a UI primitive without services or a navigator. */
export function renderComponent(element: ReactElement) {
  return renderAsync(
    <GestureHandlerRootView>
      <DeviceLocaleContext value={LOCALE_SETTINGS}>
        <UiProvider colorScheme="dark">{element}</UiProvider>
      </DeviceLocaleContext>
    </GestureHandlerRootView>,
  );
}
