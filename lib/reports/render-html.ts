import { escape } from 'es-toolkit';

import { lightColors } from '@/constants/colors';
import { renderChartSvg } from '@/lib/reports/render-chart';
import { REPORT_STYLESHEET } from '@/lib/reports/stylesheet';
import type { Report, ReportHeading, ReportRow, ReportSection } from '@/lib/reports/types';
import { listVisibleSections } from '@/lib/reports/visible-sections';

function renderParagraph(text: string | null | undefined, className = ''): string {
  return text ? `<p class="${className}">${escape(text)}</p>` : '';
}

function renderHeading({ title, subtitle, imageUri }: ReportHeading, tag: 'h1' | 'h2'): string {
  return `<header>
    ${imageUri ? `<img alt="" src="${escape(imageUri)}">` : ''}
    <hgroup><${tag}>${escape(title)}</${tag}>${renderParagraph(subtitle, 'secondary')}</hgroup>
  </header>`;
}

function renderRow({ label, text, detail, emphasis }: ReportRow): string {
  return `<li>
    ${renderParagraph(label, 'label')}
    <div>${renderParagraph(text, emphasis)}${renderParagraph(detail, 'secondary')}</div>
  </li>`;
}

function renderSection(section: ReportSection): string {
  const { color = 'primary', chart, rows, hasTwoColumns } = section;
  return `<section style="color: ${lightColors[color]}">
    ${renderHeading(section, 'h2')}
    ${chart ? renderChartSvg(chart) : ''}
    <ul class="${hasTwoColumns ? 'columns' : ''}">${rows.map(renderRow).join('')}</ul>
  </section>`;
}

/** Returns a self-contained document, so printing it needs no network. */
export function renderReportHtml(report: Report): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escape(report.title)}</title>
  <style>${REPORT_STYLESHEET}</style>
</head>
<body>
  ${renderHeading(report, 'h1')}
  ${listVisibleSections(report).map(renderSection).join('')}
  <footer>${renderParagraph(report.footer, 'secondary')}</footer>
</body>
</html>`;
}
