import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReportActions } from '@/components/reports/ReportActions';
import { BottomBar } from '@/components/ui/BottomBar';
import { SPACING } from '@/constants/spacing';
import { useTrendTextContext } from '@/hooks/trends/useTrendTextContext';
import { useHousehold } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import { loadVetSummary } from '@/lib/reports/vet-summary';

export function VetSummaryBar({ rabbitId }: { rabbitId: string }): ReactElement {
  const { syncEngine, clock } = useServices();
  const household = useHousehold();
  const textContext = useTrendTextContext();
  const insets = useSafeAreaInsets();

  return (
    <BottomBar style={[styles.bar, { paddingBottom: insets.bottom + SPACING.sm }]}>
      <ReportActions
        reportName="vet summary"
        textAction="copy"
        loadReport={() =>
          loadVetSummary(syncEngine, household, rabbitId, { ...textContext, now: clock.now() })
        }
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
