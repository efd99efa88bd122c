import { hasNormalValue, type OpenAlert } from '@/lib/alerts/open-alerts';
import { hasUrgentSign } from '@/lib/alerts/urgent-signs';
import type { LogContent, Rabbit } from '@/lib/api/types';
import { formatRabbitNames } from '@/lib/reminders/due-text';

/** Says which alerts saving `log` for each of `rabbits` raises or closes. Null when there are none. */
export function describeAlertEffect(
  log: LogContent,
  rabbits: readonly Rabbit[],
  openAlerts: readonly OpenAlert[],
): string | null {
  if (hasUrgentSign(log)) return `This records an urgent sign for ${formatRabbitNames(rabbits)}.`;
  if (!hasNormalValue(log)) return null;

  const urgentLogs = openAlerts.flatMap((alert) => alert.logs);
  const alertedRabbits = rabbits.filter(({ id }) =>
    urgentLogs.some(({ rabbitId, type }) => rabbitId === id && type === log.type),
  );
  if (alertedRabbits.length === 0) return null;
  return `This can end the urgent alert for ${formatRabbitNames(alertedRabbits)}.`;
}
