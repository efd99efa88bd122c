export const darkColors = {
  background: '#1F2A2C',
  surface: '#2D393B',
  surfaceVariant: '#253234',
  surfaceInset: '#172021',
  outline: '#4C5B5D',
  divider: '#232E30',
  onSurface: '#EFE4D6',
  onSurfaceVariant: '#ADBBBC',
  inverseSurface: '#EFE4D6',
  inverseOnSurface: '#1F2A2C',
  inversePrimary: '#1C6763',
  primary: '#7FC7C3',
  onPrimary: '#0F2E2B',
  primaryContainer: '#244442',
  error: '#FF9B8C',
  onError: '#3A120C',
  errorContainer: '#482A26',
  warning: '#EBC27E',
  warningContainer: '#433720',
  headerGradientStart: '#152233',
  headerGradientEnd: '#24435A',
  backdrop: '#05090AB3',
  insetShadow: '#00000099',
  selectionGlow: '#EFE4D62E',

  today: '#E2D19C',
  rabbits: '#F4B990',
  resources: '#B9E29C',
  household: '#ACB9F6',

  feeding: '#F4B990',
  water: '#93D6EC',
  hay: '#E2D19C',
  litter: '#CDBFAE',
  behavior: '#DEA6E2',
  weight: '#ACB9F6',
  health: '#9CE2BF',
};

export type ColorToken = keyof typeof darkColors;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'dark' | 'light';

export const lightColors: Colors = {
  background: '#EFE9DD',
  surface: '#FFFDF8',
  surfaceVariant: '#F5F0E6',
  surfaceInset: '#E0D8C8',
  outline: '#C5BDAE',
  divider: '#EFE9DD',
  onSurface: '#1F2A2C',
  onSurfaceVariant: '#526062',
  inverseSurface: '#1F2A2C',
  inverseOnSurface: '#EFE4D6',
  inversePrimary: '#7FC7C3',
  primary: '#1C6763',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D9ECE8',
  error: '#AE2E1A',
  onError: '#FFFFFF',
  errorContainer: '#FBE3DD',
  warning: '#77500C',
  warningContainer: '#FAEBCB',
  headerGradientStart: '#CFE6EA',
  headerGradientEnd: '#F7EBCB',
  backdrop: '#1F2A2C80',
  insetShadow: '#1F2A2C38',
  selectionGlow: '#FFFFFFB3',

  today: '#725C12',
  rabbits: '#974713',
  resources: '#3B6A1D',
  household: '#4150A8',

  feeding: '#974713',
  water: '#14657F',
  hay: '#725C12',
  litter: '#6A5943',
  behavior: '#85378C',
  weight: '#4150A8',
  health: '#1B6B45',
};

/** Returns a translucent fill for content drawn in `color`, which must be `#RRGGBB`. */
export function getTintColor(color: string): string {
  return `${color}24`;
}
