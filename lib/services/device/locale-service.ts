import { getCalendars, getLocales } from 'expo-localization';

import { resolveTimeZone } from '@/lib/household/time-zones';
import type { LocaleService } from '@/lib/services/locale-service';

// Hermes caches the time zone at launch, so `Intl` is stale after the user travels.
export const deviceLocaleService: LocaleService = {
  getSettings() {
    const [{ languageTag }] = getLocales();
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return {
      locale: languageTag,
      timeZone: resolveTimeZone(timeZone, -new Date().getTimezoneOffset()),
      uses24HourClock: uses24hourClock ?? false,
    };
  },
};
