import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/TextField';
import { TEMPERATURE_SYMBOLS, type TemperatureInput } from '@/lib/units/temperature';

interface TemperatureFieldProps {
  value: TemperatureInput;
  onChange: (value: TemperatureInput) => void;
  error?: string;
  hint?: string;
}

export function TemperatureField({
  value,
  onChange,
  ...messageProps
}: TemperatureFieldProps): ReactElement {
  return (
    <TextField
      label="Temperature"
      suffix={TEMPERATURE_SYMBOLS[value.temperatureUnit]}
      inputMode="decimal"
      value={value.text}
      onChange={(text) => onChange({ ...value, text })}
      {...messageProps}
    />
  );
}
