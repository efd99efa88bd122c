import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { useOccurrenceActions } from '@/hooks/reminders/useOccurrenceActions';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { ReminderState } from '@/lib/reminders/reminder-state';

interface CompleteButtonProps {
  state: ReminderState;
  dueAt: number;
  /** Names the occurrence for screen readers. */
  occurrenceLabel: string;
}

export function CompleteButton({
  state,
  dueAt,
  occurrenceLabel,
}: CompleteButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { requestCompletion } = useOccurrenceActions();
  // Only the dose guard can wait for the network.
  const [isCheckingDose, setIsCheckingDose] = useState(false);

  async function handlePress(): Promise<void> {
    setIsCheckingDose(state.reminder.category === 'medication');
    await requestCompletion(state, dueAt);
    setIsCheckingDose(false);
  }

  if (isCheckingDose) {
    return (
      <ActivityIndicator
        aria-label="Checking recent doses"
        color={colors.primary}
        style={styles.indicator}
      />
    );
  }
  return (
    <IconButton
      variant="outlined"
      icon="checkmark"
      color="primary"
      label={`Complete ${occurrenceLabel}`}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({ indicator: { width: MIN_TOUCH_TARGET } });
