import { renderReportHtml } from '@/lib/reports/render-html';
import type { Report } from '@/lib/reports/types';

/** Returns a report with `text` in every string field. */
function buildReport(text: string): Report {
  const heading = { title: text, subtitle: text, imageUri: text };
  const chart = {
    points: [
      { x: 0, y: 1 },
      { x: 1, y: 0 },
    ],
    highlights: [],
    gridLines: [{ y: 0.5, label: text }],
    startLabel: text,
    endLabel: text,
  };
  return {
    ...heading,
    sections: [
      { ...heading, chart, rows: [{ label: text, text, detail: text }] },
      { ...heading, rows: [], emptyText: text },
    ],
    footer: text,
  };
}

it('escapes every string of the report', () => {
  const expectedHtml = renderReportHtml(buildReport('PLACEHOLDER')).replaceAll(
    'PLACEHOLDER',
    '&quot;&gt;&lt;b&gt;&amp;',
  );

  expect(renderReportHtml(buildReport('"><b>&'))).toBe(expectedHtml);
});

it('draws a marker for each point of a chart', () => {
  expect(renderReportHtml(buildReport('Clover')).match(/<circle/g)).toHaveLength(2);
});

it('has no image element without an imageUri', () => {
  expect(renderReportHtml({ title: 'Clover', imageUri: null, sections: [] })).not.toContain('<img');
});
