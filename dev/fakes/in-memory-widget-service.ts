import type { WidgetEntry, WidgetService } from '@/lib/services/widget-service';

export class InMemoryWidgetService implements WidgetService {
  timeline: readonly WidgetEntry[] = [];

  setTimeline(entries: readonly WidgetEntry[]): void {
    this.timeline = entries;
  }
}
