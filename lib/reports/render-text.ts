import { compact } from 'es-toolkit';

import type { Report, ReportRow, ReportSection } from '@/lib/reports/types';
import { listVisibleSections } from '@/lib/reports/visible-sections';

function renderRow({ label, text, detail, emphasis }: ReportRow): string {
  const content = compact([label ? `${label}: ${text}` : text, detail]).join('\n');
  return `${emphasis ? '!' : '-'} ${content.replace(/[\r\n]+/g, '\n  ')}`;
}

function renderSection({ title, subtitle, rows }: ReportSection): string {
  return compact([title.toUpperCase(), subtitle, ...rows.map(renderRow)]).join('\n');
}

export function renderReportText(report: Report): string {
  return compact([
    compact([report.title, report.subtitle]).join('\n'),
    ...listVisibleSections(report).map(renderSection),
    report.footer,
  ]).join('\n\n');
}
