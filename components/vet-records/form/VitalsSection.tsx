import type { ReactElement } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';

import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormTextField } from '@/components/ui/FormFields';
import { TemperatureField } from '@/components/units/TemperatureField';
import { WeightField } from '@/components/units/WeightField';
import { VET_SECTIONS } from '@/components/vet-records/sections';
import { useUnits } from '@/hooks/units/useUnits';
import { joinDetails } from '@/lib/format/text';
import { toVitals, type VetRecordFormValues } from '@/lib/vet-records/form-values';
import {
  describeUsualRange,
  formatVital,
  listRecordedVitals,
  VITAL_LABELS,
} from '@/lib/vet-records/vitals';

const RATE_NAMES = ['heartRate', 'respRate'] as const;
const SUMMARY_VITAL_COUNT = 2;

export function VitalsSection(): ReactElement {
  const { control } = useFormContext<VetRecordFormValues>();
  const { errors } = useFormState({ control });
  const units = useUnits();
  const { value: weight, onChange: setWeight } = useController({ control, name: 'weight' }).field;
  const { value: temperature, onChange: setTemperature } = useController({
    control,
    name: 'temperature',
  }).field;
  const [heartRate, respRate] = useWatch({ control, name: RATE_NAMES });
  const summaryTexts = listRecordedVitals(toVitals({ weight, temperature, heartRate, respRate }))
    .slice(0, SUMMARY_VITAL_COUNT)
    .map(({ name, value }) => formatVital(name, value, units));
  const hasError = Boolean(
    errors.weight ?? errors.temperature ?? errors.heartRate ?? errors.respRate,
  );

  return (
    <CollapsibleSection
      isPadded
      {...VET_SECTIONS.vitals}
      summary={joinDetails(summaryTexts)}
      hasError={hasError}
    >
      <WeightField value={weight} onChange={setWeight} error={errors.weight?.message} />
      <TemperatureField
        value={temperature}
        onChange={setTemperature}
        error={errors.temperature?.message}
        hint={describeUsualRange('tempC', units)}
      />
      <FieldRow>
        {RATE_NAMES.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={VITAL_LABELS[name]}
            suffix="/min"
            inputMode="numeric"
            hint={describeUsualRange(name, units)}
          />
        ))}
      </FieldRow>
    </CollapsibleSection>
  );
}
