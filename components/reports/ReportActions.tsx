import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/spacing';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCopyText } from '@/hooks/useCopyText';
import { useServices } from '@/hooks/useServices';
import { renderReportHtml } from '@/lib/reports/render-html';
import { renderReportText } from '@/lib/reports/render-text';
import type { Report } from '@/lib/reports/types';

interface ReportActionsProps {
  /** In lowercase, such as "vet summary". */
  reportName: string;
  /** Whether the text goes to the clipboard or to the share sheet. */
  textAction: 'copy' | 'share';
  /** Called on each press. */
  loadReport: () => Report | Promise<Report>;
}

export function ReportActions({
  reportName,
  textAction,
  loadReport,
}: ReportActionsProps): ReactElement {
  const { sharing } = useServices();
  const copyText = useCopyText(`${upperFirst(reportName)} copied`);
  const isCopy = textAction === 'copy';
  const textExport = useAsyncAction(async () => {
    const text = renderReportText(await loadReport());
    return isCopy ? copyText(text) : sharing.shareText(text);
  });
  const pdfExport = useAsyncAction(async () => {
    const report = await loadReport();
    await sharing.sharePdf(report.title, renderReportHtml(report));
  });

  return (
    <View style={styles.row}>
      <Button
        label={isCopy ? `Copy ${reportName}` : 'Share as text'}
        icon={isCopy ? 'copy-outline' : 'chatbubble-outline'}
        onPress={() => textExport.runAction()}
        style={styles.textButton}
      />
      <Button
        variant="outlined"
        label="PDF"
        aria-label="Share as PDF"
        icon="share-outline"
        isLoading={pdfExport.isRunning}
        onPress={() => pdfExport.runAction()}
        style={styles.pdfButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  textButton: { flexGrow: 3, paddingHorizontal: SPACING.md },
  pdfButton: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
