import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

interface FieldRowProps {
  /** The `flexGrow` of each child. Defaults to equal widths. */
  flexFactors?: readonly number[];
  children: ReactNode;
}

const MIN_FIELD_WIDTH = 96;

/** Lays out fields side by side, and stacks them when large text needs the width. */
export function FieldRow({ flexFactors = [], children }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_FIELD_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child, index) =>
          child && <View style={{ flexBasis, flexGrow: flexFactors[index] ?? 1 }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
