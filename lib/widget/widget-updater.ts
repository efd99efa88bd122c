import { isEqual } from 'es-toolkit';

import { HOUR_MS } from '@/constants/durations';
import type { HouseholdSnapshot } from '@/lib/notifications/household-snapshot';
import type { WidgetService } from '@/lib/services/widget-service';
import { buildWidgetTimeline, SIGNED_OUT_TIMELINE } from '@/lib/widget/widget-timeline';

/** Recomputes the timeline when the snapshot or the hour changes, so saving a log does not. */
export class WidgetUpdater {
  private appliedInputs: unknown = null;

  constructor(private readonly widget: WidgetService) {}

  showHousehold(snapshot: HouseholdSnapshot | undefined, now: number): void {
    const inputs = { snapshot, hourIndex: Math.floor(now / HOUR_MS) };
    if (isEqual(inputs, this.appliedInputs)) return;
    this.widget.setTimeline(buildWidgetTimeline(snapshot, now));
    this.appliedInputs = inputs;
  }

  showSignedOut(): void {
    this.appliedInputs = null;
    this.widget.setTimeline(SIGNED_OUT_TIMELINE);
  }
}
