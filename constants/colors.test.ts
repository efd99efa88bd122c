import { type ColorToken, darkColors, lightColors } from '@/constants/colors';
import { LOG_TYPES } from '@/constants/log-types';

const TEXT_TOKENS: ColorToken[] = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'error',
  'warning',
  'today',
  'rabbits',
  'resources',
  'household',
  ...LOG_TYPES,
];

const TEXT_TOKENS_BY_BACKGROUND: [ColorToken, ColorToken[]][] = [
  ['background', TEXT_TOKENS],
  ['surface', TEXT_TOKENS],
  ['surfaceVariant', TEXT_TOKENS],
  ['surfaceInset', TEXT_TOKENS],
  ['primary', ['onPrimary']],
  ['error', ['onError']],
  ['primaryContainer', ['primary', 'onSurface']],
  ['warningContainer', ['warning', 'primary', 'onSurface']],
  ['errorContainer', ['error', 'onSurface']],
  ['inverseSurface', ['inverseOnSurface', 'inversePrimary']],
  ['headerGradientStart', ['onSurface', 'onSurfaceVariant']],
  ['headerGradientEnd', ['onSurface', 'onSurfaceVariant']],
];

// Relative luminance as defined by WCAG 2.
function computeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

function computeContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['darkColors', darkColors],
  ['lightColors', lightColors],
])('%s', (_name, colors) => {
  it.each(TEXT_TOKENS_BY_BACKGROUND)(
    'gives text on %s a contrast of 4.5',
    (background, textTokens) => {
      const failingTokens = textTokens.filter(
        (token) => computeContrastRatio(colors[token], colors[background]) < 4.5,
      );

      expect(failingTokens).toEqual([]);
    },
  );
});
