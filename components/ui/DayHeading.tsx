import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';

export function DayHeading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="labelStrong" color="onSurfaceVariant" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: 6 },
});
