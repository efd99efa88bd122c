import { clamp, mean } from 'es-toolkit';

import { HOUR_MS } from '@/constants/durations';
import type { TimeRange } from '@/lib/time/calendar';

export interface Point {
  x: number;
  y: number;
}

/** The bounding box of a parabola whose ends are at the bottom corners. */
export interface ArcBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

// The arc spans 05:00 to 23:00, where nearly all reminders are. Other times sit at its ends.
const START_MARGIN_MS = 5 * HOUR_MS;
const END_MARGIN_MS = HOUR_MS;

/** Maps `instant` to a position along the arc, from 0 to 1. */
export function getArcFraction(instant: number, day: TimeRange): number {
  const start = day.from + START_MARGIN_MS;
  return clamp((instant - start) / (day.to - END_MARGIN_MS - start), 0, 1);
}

export function getArcPoint({ left, right, top, bottom }: ArcBounds, fraction: number): Point {
  return {
    x: left + (right - left) * fraction,
    y: bottom - 4 * (bottom - top) * fraction * (1 - fraction),
  };
}

/** Returns the SVG path of the arc from its left end to `fraction`, as one quadratic curve. */
export function buildArcPath(bounds: ArcBounds, fraction: number): string {
  const { left, top, bottom } = bounds;
  const end = getArcPoint(bounds, fraction);
  const controlY = bottom - 2 * (bottom - top) * fraction;
  return `M${left} ${bottom} Q${(left + end.x) / 2} ${controlY} ${end.x} ${end.y}`;
}

/** Moves ascending `fractions` apart by `preferredGap`, or by as much as fits between 0 and 1. */
export function spreadFractions(fractions: readonly number[], preferredGap: number): number[] {
  const lastIndex = fractions.length - 1;
  const gap = Math.min(preferredGap, 1 / lastIndex);
  let previous = -Infinity;
  return fractions.map((fraction, index) => {
    previous = Math.min(Math.max(fraction, previous + gap), 1 - (lastIndex - index) * gap);
    return previous;
  });
}

/** Spreads the ascending `dotFractions` together with the sun, which is as wide as two dots. */
export function layOutMarkers(
  dotFractions: readonly number[],
  sunFraction: number,
  preferredGap: number,
): { dotFractions: number[]; sunFraction: number } {
  const sunIndex = dotFractions.filter((fraction) => fraction <= sunFraction).length;
  const markers = [...dotFractions, sunFraction, sunFraction].sort((left, right) => left - right);
  const spread = spreadFractions(markers, preferredGap);
  const sunEdges = spread.splice(sunIndex, 2);
  return { dotFractions: spread, sunFraction: mean(sunEdges) };
}
