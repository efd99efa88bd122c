import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { TimesField } from '@/components/reminders/TimesField';
import { FieldRow } from '@/components/ui/FieldRow';
import {
  FormChipGroup,
  FormDateField,
  FormMultiChipGroup,
  FormTextField,
} from '@/components/ui/FormFields';
import { listOptions } from '@/components/ui/options';
import { Section } from '@/components/ui/Section';
import { useDeviceLocale, useFormatter } from '@/hooks/useFormatter';
import type { Repeat } from '@/lib/api/types';
import { formatTimeZone } from '@/lib/household/time-zones';
import type { ReminderFormValues } from '@/lib/reminders/reminder-form';
import { formatWeekday } from '@/lib/reminders/repeat-text';
import { listSortedTimes } from '@/lib/reminders/schedule-form';

const REPEAT_OPTIONS = listOptions<Repeat['kind']>({
  none: 'None',
  daily: 'Daily',
  everyNDays: 'Every few days',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
});

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const SHORTEST_MONTH_LENGTH = 28;

function getRepeatHint({
  kind,
  startDate,
  category,
}: Pick<ReminderFormValues, 'kind' | 'startDate' | 'category'>): string | undefined {
  if (kind === 'none' && category === 'medication') {
    return 'This is one dose only. For a course, choose how often it repeats.';
  }
  const isClamped = kind === 'monthly' && new Date(startDate).getUTCDate() > SHORTEST_MONTH_LENGTH;
  return isClamped ? 'In a shorter month, it’s due on the last day.' : undefined;
}

export function ScheduleFields({
  control,
}: {
  control: Control<ReminderFormValues>;
}): ReactElement {
  const formatter = useFormatter();
  const isInOtherTimeZone = useDeviceLocale().timeZone !== formatter.timeZone;
  const [kind, times, startDate, category] = useWatch({
    control,
    name: ['kind', 'times', 'startDate', 'category'],
  });
  const weekdayOptions = ISO_WEEKDAYS.map((weekday) => ({
    value: weekday,
    label: formatWeekday(weekday, 'shortWeekday', formatter),
    'aria-label': formatWeekday(weekday, 'weekday', formatter),
  }));
  const firstTimeOptions = listSortedTimes({ kind, times }).map((time, index) => ({
    value: index,
    label: formatter.formatTimeOfDay(time),
  }));

  return (
    <Section
      isPadded
      title="Schedule"
      icon="calendar"
      color="today"
      accessory={isInOtherTimeZone && `${formatTimeZone(formatter.timeZone)} time`}
    >
      <FormChipGroup
        control={control}
        name="kind"
        label="Repeat"
        options={REPEAT_OPTIONS}
        hint={getRepeatHint({ kind, startDate, category })}
      />
      {kind === 'everyNDays' && (
        <FormTextField
          control={control}
          name="dayStep"
          label="Repeat every"
          suffix="days"
          keyboardType="number-pad"
        />
      )}
      {kind === 'weekly' && (
        <FormMultiChipGroup
          control={control}
          name="weekdays"
          label="Days"
          options={weekdayOptions}
        />
      )}
      <TimesField control={control} />
      <FieldRow>
        <FormDateField
          control={control}
          name="startDate"
          label={kind === 'none' ? 'Date' : 'Start date'}
        />
        {kind !== 'none' && (
          <FormDateField
            control={control}
            name="endDate"
            label="End date"
            placeholder="No end"
            isOptional
          />
        )}
      </FieldRow>
      {firstTimeOptions.length > 1 && (
        <FormChipGroup
          control={control}
          name="firstTimeIndex"
          label="On the first day, start at"
          options={firstTimeOptions}
        />
      )}
    </Section>
  );
}
