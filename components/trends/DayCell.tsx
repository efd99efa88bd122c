import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useAppTheme } from '@/hooks/useAppTheme';

export interface CellFill {
  color: ColorToken;
  opacity?: number;
  icon?: IconName;
  /** Shown while the cell's day is selected. */
  count?: number;
}

interface DayCellProps {
  fill?: CellFill;
  isSelected?: boolean;
}

export const CELL_SIZE = 19;
export const CELL_GAP = 5;

/** One square of a day grid. Without `fill` it is only outlined, for a day that was not logged. */
export function DayCell({ fill, isSelected = false }: DayCellProps): ReactElement {
  const { colors } = useAppTheme();
  if (!fill) return <View style={[styles.cell, styles.empty, { borderColor: colors.outline }]} />;

  const opacity = isSelected ? 1 : fill.opacity;
  return (
    <View style={[styles.cell, { backgroundColor: colors[fill.color], opacity }]}>
      {fill.icon && <Icon name={fill.icon} size={14} color="surface" />}
      {isSelected && fill.count !== undefined && (
        <Text aria-hidden allowFontScaling={false} variant="tabLabel" color="surface">
          {fill.count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
  },
  empty: { borderWidth: 1 },
});
