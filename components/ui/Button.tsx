import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: 'filled' | 'outlined' | 'text';
  isDestructive?: boolean;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const DEFAULT_TOKENS = { accent: 'primary', onAccent: 'onPrimary' } as const;
const DESTRUCTIVE_TOKENS = { accent: 'error', onAccent: 'onError' } as const;

export function Button({
  label,
  icon,
  onPress,
  variant = 'filled',
  isDestructive = false,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibleLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { accent, onAccent } = isDestructive ? DESTRUCTIVE_TOKENS : DEFAULT_TOKENS;
  const contentColor = variant === 'filled' ? onAccent : accent;

  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'filled' && { backgroundColor: colors[accent] },
        variant === 'outlined' && [styles.outlined, { borderColor: colors[accent] }],
        variant === 'text' && styles.text,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} />}
      <Text variant="sectionTitle" color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  outlined: { borderWidth: 1 },
  text: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.md },
  compact: { minHeight: MIN_TOUCH_TARGET },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
