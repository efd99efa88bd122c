import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

const WEIGHT_UNIT_OPTIONS = [
  { value: 'g', label: 'g', 'aria-label': 'Grams' },
  { value: 'kg', label: 'kg', 'aria-label': 'Kilograms' },
  { value: 'lbOz', label: 'lb + oz', 'aria-label': 'Pounds and ounces' },
] as const;

const TEMPERATURE_UNIT_OPTIONS = [
  { value: 'celsius', label: '°C', 'aria-label': 'Celsius' },
  { value: 'fahrenheit', label: '°F', 'aria-label': 'Fahrenheit' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplaySettingsSection(): ReactElement {
  const { preferences, syncEngine } = useServices();
  const account = useAccount();
  const selectedThemeMode = useStore(preferences, (state) => state.themeMode);
  const { runAction: updateAccount } = useAsyncAction(syncEngine.updateAccount);
  return (
    <CollapsibleSection isPadded color="behavior" icon="color-palette" title="Units and theme">
      <ChipGroup
        label="Weight"
        options={WEIGHT_UNIT_OPTIONS}
        value={account.weightUnit}
        onChange={(weightUnit) => updateAccount({ weightUnit })}
      />
      <ChipGroup
        label="Temperature"
        options={TEMPERATURE_UNIT_OPTIONS}
        value={account.temperatureUnit}
        onChange={(temperatureUnit) => updateAccount({ temperatureUnit })}
      />
      <ChipGroup
        label="Theme"
        options={THEME_OPTIONS}
        value={selectedThemeMode}
        onChange={(themeMode) => preferences.setState({ themeMode })}
      />
    </CollapsibleSection>
  );
}
