export interface Point {
  x: number;
  y: number;
}

export interface GridLine {
  y: number;
  label: string;
}

/** Both indexes are inclusive. */
export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

/** A chart of no particular size. Coordinates run from 0 to 1, rightward and upward. */
export interface LineChart {
  /** Sorted by `x`, and never empty. */
  points: Point[];
  highlights: IndexRange[];
  gridLines: GridLine[];
  startLabel: string;
  endLabel: string;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Marker extends Point {
  isHighlighted: boolean;
}

/** A chart in drawing coordinates. The paths are SVG path data, which Skia accepts too. */
export interface ChartLayout {
  bounds: Bounds;
  markers: Marker[];
  /** False when the markers would be too dense to distinguish. */
  showsMarkers: boolean;
  gridLines: GridLine[];
  gridPath: string;
  areaPath: string;
  linePath: string;
  highlightPaths: string[];
}

const MIN_WIDTH_PER_MARKER = 9;
// A line through so few points can be too short to see without its markers.
const MAX_ALWAYS_MARKED_COUNT = 5;

function hasRoomForMarkers(points: readonly Point[]): boolean {
  const lineWidth = (points.at(-1)?.x ?? 0) - (points[0]?.x ?? 0);
  return points.length <= Math.max(MAX_ALWAYS_MARKED_COUNT, lineWidth / MIN_WIDTH_PER_MARKER);
}

function scaleY(y: number, { top, bottom }: Bounds): number {
  return bottom - y * (bottom - top);
}

export function scalePoint({ x, y }: Point, bounds: Bounds): Point {
  return { x: bounds.left + x * (bounds.right - bounds.left), y: scaleY(y, bounds) };
}

export function buildLinePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function computeChartLayout(chart: LineChart, bounds: Bounds): ChartLayout {
  const { left, right, bottom } = bounds;
  const markers = chart.points.map((point, index) => ({
    ...scalePoint(point, bounds),
    isHighlighted: chart.highlights.some(
      ({ startIndex, endIndex }) => index >= startIndex && index <= endIndex,
    ),
  }));
  const gridLines = chart.gridLines.map(({ y, label }) => ({ y: scaleY(y, bounds), label }));
  const linePath = buildLinePath(markers);
  return {
    bounds,
    markers,
    showsMarkers: hasRoomForMarkers(markers),
    gridLines,
    gridPath: gridLines.map(({ y }) => `M${left} ${y.toFixed(1)}H${right}`).join(''),
    areaPath: `${linePath}V${bottom}H${markers[0]?.x ?? left}Z`,
    linePath,
    highlightPaths: chart.highlights.map(({ startIndex, endIndex }) =>
      buildLinePath(markers.slice(startIndex, endIndex + 1)),
    ),
  };
}

export function findNearestIndex(points: readonly Point[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.lastIndexOf(Math.min(...distances));
}
