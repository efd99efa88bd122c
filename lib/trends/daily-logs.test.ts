import { buildLog, TIME_ZONE } from '@/dev/testing/factories';
import { buildFeedingLog } from '@/dev/testing/trends';
import { fromEpochDay } from '@/lib/reminders/wall-clock';
import { describeLogCounts, listDailyLogs } from '@/lib/trends/daily-logs';
import { createTrendWindow } from '@/lib/trends/window';

it('counts logs on either side of midnight on two days when daylight saving starts', () => {
  const logs = ['2027-03-28T23:30+02:00', '2027-03-29T00:30+02:00'].map((at) => buildLog({ at }));

  const days = listDailyLogs(logs, createTrendWindow('2027-03-29', 2), TIME_ZONE);

  expect(days.map((item) => [fromEpochDay(item.day), item.logs.length])).toEqual([
    ['2027-03-29', 1],
    ['2027-03-28', 1],
    ['2027-03-27', 0],
  ]);
});

it('lists the count of each logged type', () => {
  const logs = [buildLog(), buildFeedingLog(1), buildFeedingLog(2)];

  expect(describeLogCounts(logs)).toBe('Feeding 2 · Hay 1');
});

it('describes a day without logs as empty rather than as zero', () => {
  expect(describeLogCounts([])).toBe('Nothing logged');
});
