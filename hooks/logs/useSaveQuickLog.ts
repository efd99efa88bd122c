import { memoize } from 'es-toolkit';
import { useState } from 'react';

import { useOpenAlerts } from '@/hooks/alerts/useOpenAlerts';
import { useLogWriter } from '@/hooks/logs/useLogWriter';
import { useRabbits } from '@/hooks/rabbits/useRabbits';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useServices } from '@/hooks/useServices';
import type { LogContent } from '@/lib/api/types';
import { generateId } from '@/lib/ids';
import { describeAlertEffect } from '@/lib/logs/alert-effect';
import { type LogFormValues, toLogFields } from '@/lib/logs/log-form-values';

/** Returns a function that saves one log per selected rabbit, or resolves to false if the user declines. */
export function useSaveQuickLog(): (values: LogFormValues) => Promise<boolean> {
  const { clock } = useServices();
  const { createLogs } = useLogWriter();
  const { activeRabbits } = useRabbits();
  const { data: openAlerts = [] } = useOpenAlerts();
  const confirm = useConfirm();
  // A retry after a partial failure repeats the same ids, so no rabbit gets the log twice.
  const [getLogId] = useState(() => memoize((_key: string) => generateId()));

  // Rabbits are preselected together, but an observation is usually about one of them.
  async function confirmRabbits(log: LogContent, rabbitIds: string[]): Promise<boolean> {
    const rabbits = activeRabbits.filter(({ id }) => rabbitIds.includes(id));
    const message = describeAlertEffect(log, rabbits, openAlerts);
    if (rabbits.length < 2 || message === null) return true;
    return confirm({
      title: 'Is this true of each rabbit?',
      message,
      confirmLabel: 'Yes, save',
      cancelLabel: 'Choose rabbits',
    });
  }

  return async (values) => {
    const fields = toLogFields(values, clock.now());
    if (!(await confirmRabbits(fields, values.rabbitIds))) return false;
    await createLogs(
      values.rabbitIds.map((rabbitId) => ({
        ...fields,
        rabbitId,
        id: getLogId(JSON.stringify([rabbitId, values])),
      })),
    );
    return true;
  };
}
