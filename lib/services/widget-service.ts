export interface WidgetRow {
  title: string;
  rabbitNames: string;
  dueLabel: string;
  status: 'upcoming' | 'late' | 'overdue';
}

/** The native sources in `widgets/` decode this shape. */
export interface WidgetEntry {
  /** The widget shows this entry from `startAt` until the next entry starts. */
  startAt: number;
  heading: string;
  rows: WidgetRow[];
  /** Shown when `rows` is empty. */
  message: string;
}

export interface WidgetService {
  /** Stores `entries`, which ascend by `startAt`, and redraws the widget. */
  setTimeline(entries: readonly WidgetEntry[]): void;
}
