import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type Tone, TONE_COLORS } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Rounds the corners, for a banner inside padded content. */
  isInset?: boolean;
  /** Makes the whole banner a button. Use either this or `action`. */
  onPress?: () => void;
  action?: ButtonAction;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  warning: 'warning',
  error: 'alert-circle',
};

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  isInset = false,
  onPress,
  action,
}: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  const { content: contentColor, container } = TONE_COLORS[tone];
  const style = [styles.banner, isInset && styles.inset, { backgroundColor: colors[container] }];
  const content = (
    <View style={styles.content}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={contentColor} />
      <View style={styles.text}>
        {title !== undefined && (
          <Text variant="sectionTitle" color={contentColor}>
            {title}
          </Text>
        )}
        <Text variant="bodySmall">{message}</Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={contentColor} />}
    </View>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={style}>
        {content}
      </Touchable>
    );
  }
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={style}>
      {content}
      {action && <Button {...action} variant="text" isDestructive={tone === 'error'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.xs,
  },
  inset: { borderRadius: RADII.control },
  content: {
    flexGrow: 1,
    flexBasis: 220,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  text: { flex: 1 },
});
