import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

interface DayDetailsProps {
  title: string;
  description: string;
  hasPreviousDay: boolean;
  hasNextDay: boolean;
  onStep: (dayOffset: -1 | 1) => void;
}

/** The selected day of a grid. Its buttons are full-size alternatives to the narrow columns. */
export function DayDetails({
  title,
  description,
  hasPreviousDay,
  hasNextDay,
  onStep,
}: DayDetailsProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surfaceVariant }]}>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        isDisabled={!hasPreviousDay}
        onPress={() => onStep(-1)}
      />
      <View aria-live="polite" style={styles.text}>
        <Text variant="labelStrong" align="center">
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {description}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next day"
        isDisabled={!hasNextDay}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
});
