import { type ReactElement, useState } from 'react';

import type { FieldProps } from '@/components/ui/FieldFrame';
import { PickerField } from '@/components/ui/PickerField';
import { TimePickerDialog } from '@/components/ui/TimePickerDialog';
import { useFormatter } from '@/hooks/useFormatter';
import type { TimeOfDay } from '@/lib/reminders/wall-clock';

export interface TimeFieldProps extends FieldProps {
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  /** Adds a clear button. */
  onClear?: () => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { formatTimeOfDay } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        valueText={formatTimeOfDay(value)}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePickerDialog
          title={fieldProps.label}
          initialTime={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
