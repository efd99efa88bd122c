import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';

/** The bare input inside TextField and SearchField. */
export function ThemedTextInput({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const { colors, dark: isDark } = useAppTheme();
  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // Android draws the highlight in this color as given, so an opaque one would hide the text.
      selectionColor={`${colors.primary}80`}
      style={[styles.input, { color: colors.onSurface }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TYPOGRAPHY.body.lineHeight,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
