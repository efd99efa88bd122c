import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

interface SelectionIndicatorProps {
  isSelected: boolean;
  size?: number;
  children: ReactNode;
}

/** Draws a recessed circle behind the selected icon of a bar. */
export function SelectionIndicator({
  isSelected,
  size = 40,
  children,
}: SelectionIndicatorProps): ReactElement {
  const { colors } = useAppTheme();
  const selectedStyle = {
    backgroundColor: colors.surfaceInset,
    boxShadow: `inset 0 2px 4px ${colors.insetShadow}, 0 0 5px 1px ${colors.selectionGlow}`,
  };
  return (
    <View style={[styles.circle, { width: size, height: size }, isSelected && selectedStyle]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
