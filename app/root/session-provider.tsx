import { isEqual } from 'es-toolkit';
import { Fragment, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AccountContext } from '@/hooks/useAccount';
import { DeviceLocaleContext } from '@/hooks/useFormatter';
import { HouseholdContext } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { FormatterOptions } from '@/lib/format/formatter';

function useLocaleSettings(): FormatterOptions {
  const { locale, lifecycle } = useServices();
  const [settings, setSettings] = useState(() => locale.getSettings());
  useEffect(
    () =>
      lifecycle.subscribeToForeground(() => {
        const latestSettings = locale.getSettings();
        if (!isEqual(latestSettings, settings)) setSettings(latestSettings);
      }),
    [locale, lifecycle, settings],
  );
  return settings;
}

/** Remounts `children` when the user or household changes, so no screen state carries over. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const account = useSyncStatus((state) => (state.isSessionExpired ? null : state.account));
  const household = useStore(useServices().session.store, (state) => account && state.household);
  return (
    <DeviceLocaleContext value={useLocaleSettings()}>
      <AccountContext value={account}>
        <HouseholdContext value={household}>
          <Fragment key={`${account?.id}:${household?.id}`}>{children}</Fragment>
        </HouseholdContext>
      </AccountContext>
    </DeviceLocaleContext>
  );
}
