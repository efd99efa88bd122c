import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
// React Native's ScrollView does not receive horizontal drags inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '@/constants/spacing';

interface ChipRowProps {
  /** Lays the chips out on one line that scrolls through the parent's 16 dp side padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({ isScrollable = false, children }: ChipRowProps): ReactElement {
  if (!isScrollable) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 2 },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
