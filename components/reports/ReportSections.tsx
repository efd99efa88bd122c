import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { Report, ReportRow } from '@/lib/reports/types';
import { listVisibleSections } from '@/lib/reports/visible-sections';

export function ReportSections({ report }: { report: Report }): ReactElement[] {
  return listVisibleSections(report).map(({ title, subtitle, color, rows }, sectionIndex) => (
    <Section key={sectionIndex} title={title} accessory={subtitle} color={color} aria-label={title}>
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} {...row} />
      ))}
    </Section>
  ));
}

function Row({ label, text, detail, emphasis }: ReportRow): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View accessible style={[styles.row, { borderColor: colors.divider }]}>
      {label ? (
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.label}>
          {label}
        </Text>
      ) : null}
      <View style={styles.value}>
        <Text selectable variant={label || detail ? 'rowTitle' : 'body'} color={emphasis}>
          {text}
        </Text>
        {detail ? (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
  label: { flex: 3, paddingTop: 2 },
  value: { flex: 7 },
});
