import type { Formatter } from '@/lib/format/formatter';
import { formatList } from '@/lib/format/text';
import type { Schedule } from '@/lib/reminders/schedule';
import { fromEpochDay, toTimeOfDay } from '@/lib/reminders/wall-clock';
import { addDays } from '@/lib/time/calendar';

const REFERENCE_SUNDAY = '2023-12-31';

/** `weekday` is 1 for Monday through 7 for Sunday. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'shortWeekday',
  formatter: Formatter,
): string {
  return formatter.formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}

function describeDayStep(dayStep: number): string {
  if (dayStep === 1) return 'Daily';
  return dayStep > 7 && dayStep % 7 === 0 ? `Every ${dayStep / 7} weeks` : `Every ${dayStep} days`;
}

function describeWeekdays(weekdays: readonly number[], formatter: Formatter): string {
  if (weekdays.length === 7) return 'Daily';
  const style = weekdays.length === 1 ? 'weekday' : 'shortWeekday';
  return `Every ${formatList(weekdays.map((weekday) => formatWeekday(weekday, style, formatter)))}`;
}

function describeDays(schedule: Schedule, formatter: Formatter): string {
  const startDate = fromEpochDay(schedule.start.day);
  switch (schedule.kind) {
    case 'none':
      return `Once on ${formatter.formatDate(startDate)}`;
    case 'daily':
    case 'everyNDays':
      return describeDayStep(schedule.dayStep);
    case 'weekly':
      return describeWeekdays(schedule.weekdays, formatter);
    case 'monthly':
      return `Monthly on day ${new Date(startDate).getUTCDate()}`;
    case 'yearly':
      return `Yearly on ${formatter.formatDate(startDate, 'dayMonth')}`;
  }
}

/** Returns "Daily at 08:00 and 20:00, until Jan 16". */
export function describeRepeat(schedule: Schedule, formatter: Formatter): string {
  const times = schedule.timesMs.map((timeMs) => formatter.formatTimeOfDay(toTimeOfDay(timeMs)));
  const description = `${describeDays(schedule, formatter)} at ${formatList(times)}`;
  if (schedule.kind === 'none' || schedule.endDay === Infinity) return description;
  return `${description}, until ${formatter.formatDate(fromEpochDay(schedule.endDay), 'dayMonth')}`;
}
