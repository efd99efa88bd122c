import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { FoodRating } from '@/constants/resources/foods';
import { SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { Food } from '@/lib/resources/food-lookup';

export const RATING_BADGES = {
  daily: { label: 'Daily', tone: 'primary', icon: 'checkmark-circle' },
  occasionally: { label: 'Occasionally', tone: 'warning', icon: 'time' },
  never: { label: 'Never', tone: 'error', icon: 'close-circle' },
} as const satisfies Record<FoodRating, ComponentProps<typeof Badge>>;

export function FoodRow({ food }: { food: Food }): ReactElement {
  const { colors } = useAppTheme();
  const otherNames = food.aliases.filter((alias) => !food.name.toLowerCase().includes(alias));
  return (
    <View accessible style={[styles.row, { borderColor: colors.divider }]}>
      <View style={styles.titleRow}>
        <Text variant="rowTitle" style={styles.name}>
          {otherNames.length > 0 ? `${food.name} (${otherNames.join(', ')})` : food.name}
        </Text>
        <Badge {...RATING_BADGES[food.rating]} />
      </View>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {food.reason}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  name: { flexGrow: 1, flexBasis: 120 },
});
