import { createContext, use } from 'react';

import { HouseholdContext } from '@/hooks/useHousehold';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { type Formatter, type FormatterOptions, getFormatter } from '@/lib/format/formatter';

export const DeviceLocaleContext = createContext<FormatterOptions | null>(null);

/** Returns the phone's own locale, time zone and clock format. */
export function useDeviceLocale(): FormatterOptions {
  return useRequiredContext(DeviceLocaleContext, 'DeviceLocaleContext');
}

/** Returns a formatter for the phone's locale and the household's time zone. */
export function useFormatter(): Formatter {
  const deviceLocale = useDeviceLocale();
  const household = use(HouseholdContext);
  return getFormatter({ ...deviceLocale, timeZone: household?.timeZone ?? deviceLocale.timeZone });
}
