import { useNavigation } from '@react-navigation/native';

import { LOG_TYPE_DETAILS } from '@/constants/log-types';
import { useRabbits } from '@/hooks/rabbits/useRabbits';
import { useToast } from '@/hooks/ui/useToast';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { isUrgentLog } from '@/lib/alerts/urgent-signs';
import type { CreateBodies, UpdateBodies } from '@/lib/api/collections';
import type { LogEntry } from '@/lib/api/types';
import { describeRabbitSelection } from '@/lib/rabbits/describe-rabbit';

interface LogWriter {
  /** `bodies` must share one type. */
  createLogs(bodies: CreateBodies['logs'][]): Promise<void>;
  updateLog(log: LogEntry, changes: UpdateBodies['logs']): Promise<void>;
}

/** Saves logs, offers Undo, and opens the Urgent screen when a log records an urgent sign. */
export function useLogWriter(): LogWriter {
  const navigation = useNavigation();
  const { createRecord, updateRecord, deleteRecord } = useRecordWriter();
  const { activeRabbits } = useRabbits();
  const showToast = useToast();

  async function createLogs(bodies: CreateBodies['logs'][]): Promise<void> {
    const logs = await Promise.all(bodies.map((body) => createRecord('logs', body)));
    if (!logs[0]) return;
    const rabbitIds = logs.map((log) => log.rabbitId);
    showToast({
      message: `${LOG_TYPE_DETAILS[logs[0].type].label} logged for ${describeRabbitSelection(activeRabbits, rabbitIds)}`,
      actions: [
        { label: 'Undo', onPress: () => Promise.all(logs.map((log) => deleteRecord('logs', log))) },
      ],
    });
    if (logs.some(isUrgentLog)) navigation.navigate('Urgent');
  }

  async function updateLog(log: LogEntry, changes: UpdateBodies['logs']): Promise<void> {
    const { at, data, notes } = log;
    const updatedLog = await updateRecord('logs', log, changes);
    showToast({
      message: 'Log updated',
      actions: [
        { label: 'Undo', onPress: () => updateRecord('logs', updatedLog, { at, data, notes }) },
      ],
    });
    if (isUrgentLog(updatedLog) && !isUrgentLog(log)) navigation.navigate('Urgent');
  }

  return { createLogs, updateLog };
}
