import type { ReactElement } from 'react';

import { LOG_FIELD_COMPONENTS } from '@/components/logs/LogFields';
import { LogTimeAndNotes } from '@/components/logs/LogTimeAndNotes';
import { FormSheet } from '@/components/ui/FormSheet';
import { useLogForm } from '@/hooks/logs/useLogForm';
import { useLogWriter } from '@/hooks/logs/useLogWriter';
import { useUnits } from '@/hooks/units/useUnits';
import type { LogEntry } from '@/lib/api/types';
import { type LogFormValues, toLogFields, toLogFormValues } from '@/lib/logs/log-form-values';

interface EditLogSheetProps {
  log: LogEntry;
  onClose: () => void;
}

export function EditLogSheet({ log, onClose }: EditLogSheetProps): ReactElement {
  const form = useLogForm(toLogFormValues(log, useUnits()));
  const { updateLog } = useLogWriter();
  const TypeFields = LOG_FIELD_COMPONENTS[log.type];

  function saveLog(values: LogFormValues): Promise<void> {
    const originalAt = Date.parse(log.at);
    const { at, data, notes } = toLogFields(values, originalAt);
    return updateLog(log, { data, notes, at: values.at === originalAt ? log.at : at });
  }

  return (
    <FormSheet form={form} title={`Edit ${log.type} log`} onSubmit={saveLog} onClose={onClose}>
      <TypeFields control={form.control} history={[log]} />
      <LogTimeAndNotes control={form.control} />
    </FormSheet>
  );
}
