import { escape } from 'es-toolkit';

import { computeChartLayout, type LineChart, type Marker } from '@/lib/charts/line-chart';

const WIDTH = 660;
const HEIGHT = 140;
const BOUNDS = { left: 72, top: 8, right: WIDTH - 8, bottom: HEIGHT - 20 };

function renderMarker({ x, y, isHighlighted }: Marker): string {
  return `<circle class="${isHighlighted ? 'warning' : ''}" cx="${x}" cy="${y}" r="4"/>`;
}

function renderLabel(label: string, x: number, y: number, anchor: 'start' | 'end'): string {
  return `<text x="${x}" y="${y}" dy="0.35em" text-anchor="${anchor}">${escape(label)}</text>`;
}

export function renderChartSvg(chart: LineChart): string {
  const layout = computeChartLayout(chart, BOUNDS);
  return [
    `<svg viewBox="0 0 ${WIDTH} ${HEIGHT}">`,
    `<path class="area" d="${layout.areaPath}"/>`,
    `<path class="grid" d="${layout.gridPath}"/>`,
    `<path class="line" d="${layout.linePath}"/>`,
    ...layout.highlightPaths.map((path) => `<path class="line warning" d="${path}"/>`),
    ...(layout.showsMarkers ? layout.markers.map(renderMarker) : []),
    ...layout.gridLines.map(({ label, y }) => renderLabel(label, BOUNDS.left - 10, y, 'end')),
    renderLabel(chart.startLabel, BOUNDS.left, HEIGHT - 8, 'start'),
    renderLabel(chart.endLabel, BOUNDS.right, HEIGHT - 8, 'end'),
    '</svg>',
  ].join('');
}
