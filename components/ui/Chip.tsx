import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  /** A round element of about 26 dp, such as an avatar. */
  leading?: ReactElement;
  'aria-label'?: string;
}

const PILL_HEIGHT = 38;

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  leading,
  'aria-label': accessibleLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const contentColor = isSelected ? 'onPrimary' : 'onSurface';
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };

  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, leading && styles.pillWithLeading, pillColors]}>
        {leading}
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <Text variant="label" color={contentColor} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: '100%',
    paddingVertical: (MIN_TOUCH_TARGET - PILL_HEIGHT) / 2,
    borderRadius: RADII.dialog,
  },
  pill: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md + 1,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: PILL_HEIGHT / 2,
  },
  pillWithLeading: { paddingLeft: 6 },
  label: { flexShrink: 1 },
});
