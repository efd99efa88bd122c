import { useAccount } from '@/hooks/useAccount';
import { useDeviceLocale } from '@/hooks/useFormatter';
import { formatTemperature } from '@/lib/units/temperature';
import type { UnitSettings } from '@/lib/units/types';
import { formatWeight } from '@/lib/units/weight';

export interface Units extends UnitSettings {
  formatWeight(grams: number): string;
  formatTemperature(celsius: number): string;
}

/** Returns the signed-in user's display units, with formatters bound to them. */
export function useUnits(): Units {
  const { weightUnit, temperatureUnit } = useAccount();
  const { locale } = useDeviceLocale();
  const settings = { weightUnit, temperatureUnit, locale };
  return {
    ...settings,
    formatWeight: (grams) => formatWeight(grams, settings),
    formatTemperature: (celsius) => formatTemperature(celsius, settings),
  };
}
