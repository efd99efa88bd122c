import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

interface AdviceSectionProps {
  title: string;
  color: ColorToken;
  itemIcon: IconName;
  items: readonly string[];
}

export function AdviceSection({ title, color, itemIcon, items }: AdviceSectionProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Section title={title} color={color}>
      {items.map((item) => (
        <View key={item} style={[styles.row, { borderColor: colors.divider }]}>
          <Icon name={itemIcon} color={color} size={20} />
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
});
