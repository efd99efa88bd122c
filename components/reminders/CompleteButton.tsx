import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { useOccurrenceActions } from '@/hooks/reminders/useOccurrenceActions';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useServices } from '@/hooks/useServices';
import type { ReminderState } from '@/lib/reminders/reminder-state';

interface CompleteButtonProps {
  state: ReminderState;
  dueAt: number;
  /** Names the occurrence for screen readers. */
  occurrenceLabel: string;
}

// A completion that needs no sync ends sooner, so the indicator does not flash.
const INDICATOR_DELAY_MS = 300;

export function CompleteButton({
  state,
  dueAt,
  occurrenceLabel,
}: CompleteButtonProps): ReactElement {
  const { clock } = useServices();
  const { colors } = useAppTheme();
  const { requestCompletion } = useOccurrenceActions();
  // Only the dose guard can wait for the network.
  const [isCheckingDose, setIsCheckingDose] = useState(false);

  async function handlePress(): Promise<void> {
    const cancelIndicator = clock.setTimer(
      () => setIsCheckingDose(state.reminder.category === 'medication'),
      INDICATOR_DELAY_MS,
    );
    await requestCompletion(state, dueAt);
    cancelIndicator();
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
