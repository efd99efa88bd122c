import type { Control } from 'react-hook-form';

import type { LogEntry } from '@/lib/api/types';
import type { LogFormValues } from '@/lib/logs/log-form-values';

export interface LogFieldsProps {
  control: Control<LogFormValues>;
  /** Earlier logs, newest first, from which suggestions are drawn. */
  history: readonly LogEntry[];
}
