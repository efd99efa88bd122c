import { useToast } from '@/hooks/ui/useToast';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useServices } from '@/hooks/useServices';
import type { OpenAlert } from '@/lib/alerts/open-alerts';
import type { AlertResolution } from '@/lib/api/types';
import { generateId } from '@/lib/ids';
import { toIsoString } from '@/lib/time/calendar';

interface AlertActions {
  /** Writes one resolution per log, so a log that the user has not seen keeps the alert open. */
  resolveAlert(alert: OpenAlert): Promise<void>;
  undoResolutions(resolutions: readonly AlertResolution[]): Promise<unknown>;
}

export function useAlertActions(): AlertActions {
  const { clock } = useServices();
  const { createRecord, deleteRecord } = useRecordWriter();
  const showToast = useToast();

  function undoResolutions(resolutions: readonly AlertResolution[]): Promise<unknown> {
    return Promise.all(
      resolutions.map((resolution) => deleteRecord('alertResolutions', resolution)),
    );
  }

  async function resolveAlert({ rabbit, logs }: OpenAlert): Promise<void> {
    const fields = { rabbitId: rabbit.id, at: toIsoString(clock.now()) };
    const resolutions = await Promise.all(
      logs.map((log) =>
        createRecord('alertResolutions', { ...fields, id: generateId(), logId: log.id }),
      ),
    );
    showToast({
      message: `Alert for ${rabbit.name} resolved`,
      actions: [{ label: 'Undo', onPress: () => undoResolutions(resolutions) }],
    });
  }

  return { resolveAlert, undoResolutions };
}
