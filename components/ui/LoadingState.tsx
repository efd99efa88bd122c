import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { RADII, SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

/** A skeleton of list rows. */
export function LoadingState({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { colors } = useAppTheme();
  const fill = { backgroundColor: colors.background };
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {range(rowCount).map((index) => (
        <View key={index} style={{ opacity: 1 - index / rowCount }}>
          <Section color="outline">
            <View style={styles.row}>
              <View style={[styles.circle, fill]} />
              <View style={styles.lines}>
                <View style={[styles.titleLine, fill]} />
                <View style={[styles.captionLine, fill]} />
              </View>
            </View>
          </Section>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  circle: { width: 44, height: 44, borderRadius: RADII.full },
  lines: { flex: 1, gap: SPACING.sm },
  titleLine: { width: '45%', height: 14, borderRadius: RADII.full },
  captionLine: { width: '75%', height: 10, borderRadius: RADII.full },
});
