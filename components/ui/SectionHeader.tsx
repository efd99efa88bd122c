import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/spacing';

interface SectionHeaderProps {
  title: string;
  color: ColorToken;
  icon?: IconName;
  accessory?: ReactNode;
  trailingIcon?: IconName;
}

export function SectionHeader({
  title,
  color,
  icon,
  accessory,
  trailingIcon,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          {icon && <Icon name={icon} size={18} color={color} />}
          <Text role="heading" variant="sectionTitle" color={color} style={styles.title}>
            {title}
          </Text>
        </View>
        {typeof accessory === 'string' ? (
          <Text variant="caption" color="onSurfaceVariant">
            {accessory}
          </Text>
        ) : (
          accessory
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  titleRow: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 11,
  },
  title: { flexShrink: 1 },
});
