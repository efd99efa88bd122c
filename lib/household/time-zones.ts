import { rawTimeZones } from '@vvo/tzdb';
import { IANAZone } from 'luxon';

import { matchesQuery } from '@/lib/format/search';

const MAX_RESULT_COUNT = 8;

export interface TimeZoneOption {
  timeZone: string;
  description: string;
}

/** Returns "New York" for America/New_York. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Matches cities, countries and zone names. Omits zones that are newer than the phone's database. */
export function searchTimeZones(query: string): TimeZoneOption[] {
  if (query.trim() === '') return [];
  return rawTimeZones
    .filter(({ name, countryName, alternativeName, mainCities }) =>
      matchesQuery(
        [name, formatTimeZone(name), countryName, alternativeName, ...mainCities].join(' '),
        query,
      ),
    )
    .slice(0, MAX_RESULT_COUNT)
    .filter(({ name }) => IANAZone.isValidZone(name))
    .map((zone) => ({
      timeZone: zone.name,
      description: `${zone.countryName} · ${zone.alternativeName}`,
    }));
}

/** Android can report a bare offset such as `GMT+05:30`, which is not an IANA name. */
export function resolveTimeZone(reportedTimeZone: string | null, offsetMinutes: number): string {
  if (reportedTimeZone && !/^GMT[+-]/.test(reportedTimeZone)) return reportedTimeZone;
  return rawTimeZones.find((zone) => zone.rawOffsetInMinutes === offsetMinutes)?.name ?? 'UTC';
}
