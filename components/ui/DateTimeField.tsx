import type { ReactElement } from 'react';

import { DateField } from '@/components/ui/DateField';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { FieldRow } from '@/components/ui/FieldRow';
import { TimeField } from '@/components/ui/TimeField';
import { useDeviceLocale, useFormatter } from '@/hooks/useFormatter';
import {
  combineDateAndTime,
  fromEpochDay,
  toTimeOfDay,
  toWallClock,
} from '@/lib/reminders/wall-clock';
import type { CalendarDate } from '@/lib/time/calendar';

export interface DateTimeFieldProps {
  /** The label of the date box. */
  label: string;
  timeLabel?: string;
  /** Epoch milliseconds, edited as wall-clock time in the household's time zone. */
  value: number;
  onChange: (instant: number) => void;
  maxDate?: CalendarDate;
  error?: string;
}

export function DateTimeField({
  label,
  timeLabel = 'Time',
  value,
  onChange,
  maxDate,
  error,
}: DateTimeFieldProps): ReactElement {
  const { timeZone } = useFormatter();
  const deviceTimeZone = useDeviceLocale().timeZone;
  const { day, timeMs } = toWallClock(value, timeZone);
  const date = fromEpochDay(day);
  const time = toTimeOfDay(timeMs);
  const isDeviceTime = toWallClock(value, deviceTimeZone).timeMs === timeMs;

  return (
    <FieldGroup
      isLabelHidden
      label={`${label} and time`}
      error={error}
      hint={isDeviceTime ? undefined : 'In the household’s time zone, not this phone’s.'}
    >
      <FieldRow flexFactors={[2, 1]}>
        <DateField
          label={label}
          value={date}
          maxDate={maxDate}
          onChange={(newDate) => onChange(combineDateAndTime(newDate, time, timeZone))}
        />
        <TimeField
          label={timeLabel}
          value={time}
          onChange={(newTime) => onChange(combineDateAndTime(date, newTime, timeZone))}
        />
      </FieldRow>
    </FieldGroup>
  );
}
