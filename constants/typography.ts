// Each weight is its own font family. Setting fontWeight as well makes Android use the system font.
export const FONT_FAMILIES = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 44, lineHeight: 56 },
  screenTitle: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 27 },
  sectionTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 19 },
  labelStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 19 },
  bodySmall: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
  iconLabel: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;

/** Font scale limit for text in headers and bars, which do not scroll out of view. */
export const MAX_FIXED_BAR_FONT_SCALE = 1.3;
