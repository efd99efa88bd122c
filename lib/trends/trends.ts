import type { LogEntry } from '@/lib/api/types';
import type { HouseholdScope } from '@/lib/reminders/reminder-state';
import { toInstant } from '@/lib/reminders/wall-clock';
import type { RecordReader } from '@/lib/sync/types';
import { loadRabbitHistories, type RabbitHistory } from '@/lib/trends/history';
import { listWeightFlags, type WeightFlag } from '@/lib/trends/weight-flags';
import type { Weight } from '@/lib/trends/weights';
import type { TrendWindow } from '@/lib/trends/window';

/** One rabbit's records within `window`. */
export interface Trends {
  window: TrendWindow;
  history: RabbitHistory;
  /** Newest first. */
  logs: LogEntry[];
  /** Oldest first. */
  weights: Weight[];
  /** Newest first. A flag can start before `window`. */
  weightFlags: WeightFlag[];
}

export async function loadTrends(
  reader: RecordReader,
  household: HouseholdScope,
  rabbitId: string,
  window: TrendWindow,
): Promise<Trends> {
  const from = toInstant({ day: window.startDay, timeMs: 0 }, household.timeZone);
  const [histories, logs] = await Promise.all([
    loadRabbitHistories(reader, household, window),
    reader.listLogs(household.id, { rabbitId, from }),
  ]);
  const history = histories.find(({ rabbit }) => rabbit.id === rabbitId);
  if (!history) throw new Error(`Household ${household.id} has no rabbit with id ${rabbitId}`);

  return {
    window,
    history,
    logs,
    weights: history.weights.filter(({ day }) => day >= window.startDay),
    weightFlags: listWeightFlags(history.weights, window.startDay),
  };
}
