import { renderReportText } from '@/lib/reports/render-text';
import type { ReportSection } from '@/lib/reports/types';

function renderSection(section: Partial<ReportSection>) {
  return renderReportText({
    title: 'Clover',
    sections: [{ title: 'Notes', rows: [], ...section }],
  });
}

it('renders a labeled row below its section title', () => {
  expect(renderSection({ rows: [{ label: 'Hay', text: 'Timothy' }] })).toBe(
    'Clover\n\nNOTES\n- Hay: Timothy',
  );
});

it('indents the further lines of a row', () => {
  expect(renderSection({ rows: [{ text: 'Sneezing', detail: 'Dusty hay\n\nNew bag' }] })).toContain(
    '- Sneezing\n  Dusty hay\n  New bag',
  );
});

it('marks an emphasized row', () => {
  expect(renderSection({ rows: [{ text: 'Ate none', emphasis: 'error' }] })).toContain(
    '! Ate none',
  );
});

it('omits an empty section', () => {
  expect(renderSection({})).toBe('Clover');
});

it('renders the emptyText of an empty section', () => {
  expect(renderSection({ emptyText: 'None logged' })).toContain('NOTES\n- None logged');
});
