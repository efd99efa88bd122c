import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { TimeField } from '@/components/ui/TimeField';
import { SPACING } from '@/constants/spacing';
import type { ReminderFormValues } from '@/lib/reminders/reminder-form';
import { MAX_TIMES_PER_DAY, suggestAdditionalTime } from '@/lib/reminders/schedule-form';
import type { TimeOfDay } from '@/lib/reminders/wall-clock';

export function TimesField({ control }: { control: Control<ReminderFormValues> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'times' });
  const { field: firstTimeField } = useController({ control, name: 'firstTimeIndex' });
  const isRepeating = useWatch({ control, name: 'kind' }) !== 'none';
  const times = isRepeating ? field.value : field.value.slice(0, 1);
  const hasSeveralTimes = times.length > 1;

  function changeTime(changedIndex: number, changedTime: TimeOfDay): void {
    field.onChange(times.map((time, index) => (index === changedIndex ? changedTime : time)));
  }

  function removeTime(removedIndex: number): void {
    field.onChange(times.filter((_, index) => index !== removedIndex));
    firstTimeField.onChange(0);
  }

  return (
    <FieldGroup label="Times of day" isLabelHidden error={fieldState.error?.message}>
      <View style={styles.times}>
        {times.map((time, index) => (
          <TimeField
            key={index}
            label={hasSeveralTimes ? `Time ${index + 1}` : 'Time'}
            value={time}
            onChange={(changedTime) => changeTime(index, changedTime)}
            onClear={hasSeveralTimes ? () => removeTime(index) : undefined}
            style={styles.time}
          />
        ))}
      </View>
      {isRepeating && times.length < MAX_TIMES_PER_DAY && (
        <ChipRow>
          <Chip
            icon="add"
            label="Add another time"
            onPress={() => field.onChange([...times, suggestAdditionalTime(times)])}
          />
        </ChipRow>
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  time: { flexGrow: 1, flexBasis: 136 },
});
