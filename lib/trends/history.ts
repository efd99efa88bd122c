import { groupBy, uniqBy } from 'es-toolkit';

import type { Rabbit, VetRecord } from '@/lib/api/types';
import type { HouseholdScope } from '@/lib/reminders/reminder-state';
import { toInstant } from '@/lib/reminders/wall-clock';
import type { RecordReader } from '@/lib/sync/types';
import { MAX_SPAN_DAYS } from '@/lib/trends/weight-flags';
import { listWeights, type Weight } from '@/lib/trends/weights';
import type { TrendWindow } from '@/lib/trends/window';

export interface RabbitHistory {
  rabbit: Rabbit;
  /** Oldest first. Includes the latest weight, however old, and those that flags compare with. */
  weights: Weight[];
  vetRecords: VetRecord[];
  lastFeedingAt: number | undefined;
}

/** Reads every rabbit's history without opening a partition of care logs. */
export async function loadRabbitHistories(
  reader: RecordReader,
  { id: householdId, timeZone }: HouseholdScope,
  window: TrendWindow,
): Promise<RabbitHistory[]> {
  const from = toInstant({ day: window.startDay - MAX_SPAN_DAYS.gradualLoss, timeMs: 0 }, timeZone);
  const [rabbits, allVetRecords, weightLogs, latestLogs] = await Promise.all([
    reader.listRecords(householdId, 'rabbits'),
    reader.listRecords(householdId, 'vetRecords'),
    reader.listLogs(householdId, { types: ['weight'], from }),
    reader.listLatestLogs(householdId),
  ]);
  const allLogs = uniqBy([...weightLogs, ...latestLogs], (log) => log.id);
  const logsByRabbitId = groupBy(allLogs, (log) => log.rabbitId);

  return rabbits.map((rabbit) => {
    const logs = logsByRabbitId[rabbit.id] ?? [];
    const vetRecords = allVetRecords.filter((record) => record.rabbitId === rabbit.id);
    const lastFeeding = logs.find((log) => log.type === 'feeding');
    return {
      rabbit,
      weights: listWeights(logs, vetRecords, timeZone),
      vetRecords,
      lastFeedingAt: lastFeeding && Date.parse(lastFeeding.at),
    };
  });
}
