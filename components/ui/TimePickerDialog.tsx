import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { TimePicker } from 'react-native-paper-dates';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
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

export function TimePickerDialog({
  title,
  initialTime,
  onSelect,
  onClose,
}: TimePickerDialogProps): ReactElement {
  const { uses24HourClock } = useFormatter();
  const locale = usePickerLocale();
  const [initialHours = 0, initialMinutes = 0] = initialTime.split(':').map(Number);
  const [time, setTime] = useState({ hours: initialHours, minutes: initialMinutes });
  const [focusedPart, setFocusedPart] = useState<'hours' | 'minutes'>('hours');
  const [isTyping, setIsTyping] = useState(false);

  function handleConfirm(): void {
    onClose();
    onSelect(toTimeOfDay(time.hours * HOUR_MS + time.minutes * MINUTE_MS));
  }

  const actions = (
    <>
      <View style={styles.inputToggle}>
        <IconButton
          icon={isTyping ? 'time-outline' : 'keypad-outline'}
          label={isTyping ? 'Use the clock' : 'Type the time'}
          onPress={() => setIsTyping(!isTyping)}
        />
      </View>
      <Button variant="text" label="Cancel" onPress={onClose} />
      <Button isCompact label="Done" onPress={handleConfirm} />
    </>
  );

  return (
    <Portal>
      <Dialog role="dialog" title={title} actions={actions} onDismiss={onClose}>
        <View style={styles.picker}>
          <TimePicker
            {...time}
            locale={locale}
            use24HourClock={uses24HourClock}
            inputType={isTyping ? 'keyboard' : 'picker'}
            focused={focusedPart}
            onFocusInput={setFocusedPart}
            onChange={({ hours, minutes, focused }) => {
              setTime({ hours, minutes });
              if (focused) setFocusedPart(focused);
            }}
          />
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
  inputToggle: { marginRight: 'auto' },
});
