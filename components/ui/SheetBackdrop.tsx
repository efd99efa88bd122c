import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

/** The library's backdrop only dims, since it lets touches through until the sheet has moved. */
export function SheetBackdrop({
  onPress,
  style,
  ...animatedValues
}: SheetBackdropProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...animatedValues}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior="none"
        accessibilityRole="none"
        style={[style, { backgroundColor: colors.backdrop }]}
      />
    </Pressable>
  );
}
