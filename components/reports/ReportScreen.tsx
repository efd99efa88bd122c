import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReportActions } from '@/components/reports/ReportActions';
import { ReportSections } from '@/components/reports/ReportSections';
import { Banner } from '@/components/ui/Banner';
import { BottomBar } from '@/components/ui/BottomBar';
import { Screen } from '@/components/ui/Screen';
import { SectionBody } from '@/components/ui/Section';
import { StackHeader } from '@/components/ui/StackHeader';
import { CallVetButtons } from '@/components/vet-contacts/CallVetButtons';
import { SPACING } from '@/constants/spacing';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { Report } from '@/lib/reports/types';

interface ReportScreenProps {
  title: string;
  report: Report;
  /** Returns `report` with its photos embedded. */
  loadSharedReport: () => Promise<Report>;
  /** Shown above the report's sections. */
  children: ReactNode;
}

export function ReportScreen({
  title,
  report,
  loadSharedReport,
  children,
}: ReportScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isOffline = useSyncStatus((state) => state.isOffline);
  const footer = (
    <BottomBar style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
      <ReportActions
        reportName={title.toLowerCase()}
        textAction="share"
        loadReport={loadSharedReport}
      />
    </BottomBar>
  );

  return (
    <Screen header={<StackHeader title={title} />} footer={footer}>
      {isOffline && (
        <Banner
          icon="cloud-offline-outline"
          message="You’re offline, so recent logs and doses from other phones may be missing."
        />
      )}
      {children}
      <ReportSections report={report} />
      <SectionBody>
        <CallVetButtons />
      </SectionBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
