import type { ReactElement } from 'react';

import { FieldGroup } from '@/components/ui/FieldGroup';
import { FieldRow } from '@/components/ui/FieldRow';
import { TextField } from '@/components/ui/TextField';
import type { WeightInput } from '@/lib/units/weight-input';

interface WeightFieldProps {
  value: WeightInput;
  onChange: (value: WeightInput) => void;
  error?: string;
  hint?: string;
}

/** One field for grams or kilograms, or two for pounds and ounces. */
export function WeightField({ value, onChange, ...messageProps }: WeightFieldProps): ReactElement {
  const inputProps = {
    inputMode: 'decimal',
    value: value.text,
    onChange: (text: string) => onChange({ ...value, text }),
  } as const;

  if (value.weightUnit !== 'lbOz') {
    return <TextField label="Weight" suffix={value.weightUnit} {...inputProps} {...messageProps} />;
  }
  return (
    <FieldGroup label="Weight" {...messageProps}>
      <FieldRow>
        <TextField label="Pounds" suffix="lb" {...inputProps} />
        <TextField
          label="Ounces"
          suffix="oz"
          inputMode="decimal"
          value={value.ouncesText}
          onChange={(ouncesText) => onChange({ ...value, ouncesText })}
        />
      </FieldRow>
    </FieldGroup>
  );
}
