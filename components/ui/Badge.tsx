import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type Tone, TONE_COLORS } from '@/components/ui/tones';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: colors[container] }]}>
        {icon && <Icon name={icon} size={15} color={content} />}
        <Text variant="captionStrong" color={content} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.dialog,
  },
  label: { flexShrink: 1 },
});
