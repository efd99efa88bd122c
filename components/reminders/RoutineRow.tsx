import { type ReactElement, useState } from 'react';

import { DateField } from '@/components/ui/DateField';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionBody } from '@/components/ui/Section';
import { TimePickerDialog } from '@/components/ui/TimePickerDialog';
import { useFormatter } from '@/hooks/useFormatter';
import { describeRepeat } from '@/lib/reminders/repeat-text';
import { getRoutineStartAt, type Routine } from '@/lib/reminders/routines';
import { parseSchedule } from '@/lib/reminders/schedule';

interface RoutineRowProps {
  routine: Routine;
  now: number;
  onChange: (routine: Routine) => void;
}

export function RoutineRow({ routine, now, onChange }: RoutineRowProps): ReactElement {
  const { title, repeat, isSelected } = routine;
  const formatter = useFormatter();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const startAt = getRoutineStartAt(routine, now, formatter.timeZone);

  return (
    <>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        icon={isSelected ? 'checkbox' : 'square-outline'}
        iconColor={isSelected ? 'primary' : 'onSurfaceVariant'}
        title={title}
        subtitle={describeRepeat(parseSchedule({ startAt, repeat }, formatter.timeZone), formatter)}
        trailing={null}
        actions={
          isSelected && (
            <IconButton
              icon="time-outline"
              label={`Change the time of ${title}`}
              onPress={() => setIsPickingTime(true)}
            />
          )
        }
        onPress={() => onChange({ ...routine, isSelected: !isSelected })}
      />
      {isSelected && routine.frequency === 'occasional' && (
        <SectionBody isBelowHeader>
          <DateField
            label="Next due"
            value={routine.startDate}
            onChange={(startDate) => onChange({ ...routine, startDate })}
          />
        </SectionBody>
      )}
      {isPickingTime && (
        <TimePickerDialog
          title={title}
          initialTime={routine.time}
          onSelect={(time) => onChange({ ...routine, time })}
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
