import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { useDeleteLog } from '@/hooks/logs/useDeleteLog';
import { useUnits } from '@/hooks/units/useUnits';
import type { LogEntry } from '@/lib/api/types';
import { describeLog } from '@/lib/logs/describe-log';

interface LogActionSheetProps {
  log: LogEntry;
  onEdit: () => void;
  onClose: () => void;
}

export function LogActionSheet({ log, onEdit, onClose }: LogActionSheetProps): ReactElement {
  const units = useUnits();
  const deleteLog = useDeleteLog();
  return (
    <ActionSheet
      title={describeLog(log, units)}
      options={[
        { label: 'Edit', icon: 'create-outline', onPress: onEdit },
        {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => deleteLog(log),
        },
      ]}
      onClose={onClose}
    />
  );
}
