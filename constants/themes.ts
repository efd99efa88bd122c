import { mapValues } from 'es-toolkit';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, darkColors, getTintColor, lightColors } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';

export type AppTheme = MD3Theme & { colors: Colors };

function createPaperColors(colors: Colors): AppTheme['colors'] {
  return {
    ...colors,
    onBackground: colors.onSurface,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    tertiary: colors.primary,
    onTertiary: colors.onPrimary,
    tertiaryContainer: colors.primaryContainer,
    onTertiaryContainer: colors.primary,
    onErrorContainer: colors.error,
    outlineVariant: colors.outline,
    surfaceDisabled: getTintColor(colors.onSurface),
    onSurfaceDisabled: colors.onSurfaceVariant,
    shadow: '#000000',
    scrim: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  };
}

function createPaperFonts(defaultFonts: MD3Theme['fonts']): MD3Theme['fonts'] {
  return mapValues(defaultFonts, (font) => ({
    ...font,
    fontFamily: font.fontWeight === '400' ? FONT_FAMILIES.regular : FONT_FAMILIES.bold,
    fontWeight: 'normal',
    letterSpacing: 0,
  })) as MD3Theme['fonts'];
}

function createTheme(baseTheme: MD3Theme, colors: Colors): AppTheme {
  return {
    ...baseTheme,
    mode: 'exact',
    colors: createPaperColors(colors),
    fonts: createPaperFonts(baseTheme.fonts),
  };
}

export const darkTheme = createTheme(MD3DarkTheme, darkColors);
export const lightTheme = createTheme(MD3LightTheme, lightColors);
