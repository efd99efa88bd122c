import type { Report, ReportSection } from '@/lib/reports/types';

export function listVisibleSections({ sections }: Report): ReportSection[] {
  return sections.flatMap((section) => {
    if (section.rows.length > 0) return [section];
    return section.emptyText ? [{ ...section, rows: [{ text: section.emptyText }] }] : [];
  });
}
