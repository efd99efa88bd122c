import { useAccount } from '@/hooks/useAccount';
import { useDeviceLocale } from '@/hooks/useFormatter';
import type { UnitSettings } from '@/lib/units/types';

/** Returns the signed-in user's display units. */
export function useUnits(): UnitSettings {
  const { weightUnit, temperatureUnit } = useAccount();
  const { locale } = useDeviceLocale();
  return { weightUnit, temperatureUnit, locale };
}
