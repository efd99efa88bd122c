import { lightColors as colors } from '@/constants/colors';

export const REPORT_STYLESHEET = `
@page { margin: 14mm; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  background: white;
  color: ${colors.onSurface};
  font: 12.5px/1.35 Nunito, ui-rounded, system-ui, sans-serif;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
  -webkit-text-size-adjust: 100%;
}
header { display: flex; align-items: center; gap: 14px; break-inside: avoid; break-after: avoid; }
hgroup { flex: 1; }
img { width: 52px; height: 52px; border-radius: 50%; object-fit: cover; }
body > header {
  padding: 14px 18px;
  background: linear-gradient(120deg, ${colors.headerGradientStart}, ${colors.headerGradientEnd});
}
body > header img { width: 84px; height: 84px; }
body > header::after { content: 'Hayloft'; color: ${colors.primary}; font-size: 15px; font-weight: 800; }
h1 { font-size: 23px; font-weight: 800; line-height: 1.25; }
h2 { font-size: 15px; font-weight: 700; }
section { margin-top: 12px; padding-left: 14px; border-left: 4px solid; }
ul { margin-top: 3px; color: ${colors.onSurface}; list-style: none; }
ul.columns { display: grid; grid-template-columns: 1fr 1fr; column-gap: 20px; break-inside: avoid; }
li { display: flex; gap: 12px; padding: 3px 0; border-top: 1px solid ${colors.divider}; break-inside: avoid; }
p { white-space: pre-line; }
.label { flex: 0 0 132px; }
.label, .secondary { color: ${colors.onSurfaceVariant}; }
.warning { color: ${colors.warning}; font-weight: 700; }
.error { color: ${colors.error}; font-weight: 700; }
svg { display: block; width: 100%; break-inside: avoid; }
svg .area { fill: currentColor; fill-opacity: 0.08; }
svg .grid { stroke: ${colors.outline}; stroke-dasharray: 3 4; }
svg .line { fill: none; stroke: currentColor; stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round; }
svg circle { fill: currentColor; stroke: white; stroke-width: 1.5; }
svg text { fill: ${colors.onSurfaceVariant}; font-size: 11px; }
footer { margin-top: 12px; font-size: 11px; break-before: avoid; }
`;
