import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormTextField } from '@/components/ui/FormFields';
import { PickerField } from '@/components/ui/PickerField';
import { HOUR_MS, MINUTE_MS } from '@/constants/durations';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import type { LogFormValues } from '@/lib/logs/log-form-values';
import { toCalendarDate } from '@/lib/time/calendar';

const TIME_PRESETS = [
  { label: 'Now', elapsedMs: 0 },
  { label: '15 min ago', elapsedMs: 15 * MINUTE_MS },
  { label: '1 h ago', elapsedMs: HOUR_MS },
  { label: '3 h ago', elapsedMs: 3 * HOUR_MS },
];

/** A compact "Now" beside the notes, which expands into the full time controls when pressed. */
export function LogTimeAndNotes({ control }: { control: Control<LogFormValues> }): ReactElement {
  const now = useNow();
  const { timeZone } = useFormatter();
  const { field, fieldState } = useController({ control, name: 'at' });
  const [isTimeExpanded, setIsTimeExpanded] = useState(field.value !== null);
  const notesField = (
    <FormTextField
      control={control}
      name="notes"
      label="Notes"
      placeholder="Optional"
      multiline={isTimeExpanded}
    />
  );

  if (!isTimeExpanded) {
    return (
      <FieldRow flexFactors={[1, 4]}>
        <PickerField label="Time" valueText="Now" onPress={() => setIsTimeExpanded(true)} />
        {notesField}
      </FieldRow>
    );
  }
  return (
    <>
      <FieldGroup label="When">
        <ChipRow isScrollable>
          {TIME_PRESETS.map(({ label, elapsedMs }) => (
            <Chip key={label} label={label} onPress={() => field.onChange(now - elapsedMs)} />
          ))}
        </ChipRow>
      </FieldGroup>
      <DateTimeField
        label="Date"
        value={field.value ?? now}
        onChange={field.onChange}
        maxDate={toCalendarDate(now, timeZone)}
        error={fieldState.error?.message}
      />
      {notesField}
    </>
  );
}
