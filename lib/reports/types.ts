import type { ColorToken } from '@/constants/colors';
import type { LineChart } from '@/lib/charts/line-chart';

export interface ReportRow {
  label?: string;
  text: string;
  /** A secondary line below `text`. */
  detail?: string | null;
  emphasis?: 'warning' | 'error';
}

export interface ReportHeading {
  title: string;
  subtitle?: string;
  /** A data URI, since the print view cannot read app files. Omitted from the text rendering. */
  imageUri?: string | null;
}

export interface ReportSection extends ReportHeading {
  color?: ColorToken;
  /** Omitted from the text rendering, so `rows` must state what it shows. */
  chart?: LineChart;
  rows: ReportRow[];
  /** Stands in for empty `rows`. Without it, an empty section is omitted. */
  emptyText?: string;
  /** Prints short rows side by side. */
  hasTwoColumns?: boolean;
}

/** A document that is shared as text or as a PDF. Its strings are plain text, never markup. */
export interface Report extends ReportHeading {
  sections: ReportSection[];
  footer?: string;
}
