import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleService } from '@/lib/services/locale-service';

// Hermes caches the time zone at launch, so `Intl` is stale after the user travels.
export const deviceLocaleService: LocaleService = {
  getSettings() {
    const [{ languageTag }] = getLocales();
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return {
      locale: languageTag,
      timeZone: timeZone ?? 'UTC',
      uses24HourClock: uses24hourClock ?? false,
    };
  },
};
