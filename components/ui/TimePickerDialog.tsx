import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { TimePickerModal } from 'react-native-paper-dates';

import { HOUR_MS, MINUTE_MS } from '@/constants/durations';
import { usePickerLocale } from '@/hooks/ui/usePickerLocale';
import { useFormatter } from '@/hooks/useFormatter';
import { type TimeOfDay, toTimeOfDay } from '@/lib/reminders/wall-clock';

interface TimePickerDialogProps {
  title: string;
  initialTime: TimeOfDay;
  onSelect: (time: TimeOfDay) => void;
  /** Must unmount the dialog. Called before `onSelect`. */
  onClose: () => void;
}

// The library's clock face does not shrink below this width.
const CLOCK_DIALOG_WIDTH = 328;

export function TimePickerDialog({
  title,
  initialTime,
  onSelect,
  onClose,
}: TimePickerDialogProps): ReactElement {
  const { uses24HourClock } = useFormatter();
  const locale = usePickerLocale();
  const { width } = useWindowDimensions();
  const [initialHours, initialMinutes] = initialTime.split(':').map(Number);

  return (
    <TimePickerModal
      visible
      animationType="fade"
      locale={locale}
      use24HourClock={uses24HourClock}
      defaultInputType={width < CLOCK_DIALOG_WIDTH ? 'keyboard' : 'picker'}
      label={title}
      confirmLabel="Done"
      hours={initialHours}
      minutes={initialMinutes}
      onConfirm={({ hours, minutes }) => {
        onClose();
        onSelect(toTimeOfDay(hours * HOUR_MS + minutes * MINUTE_MS));
      }}
      onDismiss={onClose}
    />
  );
}
