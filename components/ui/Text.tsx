import type { ReactElement, ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { ColorToken } from '@/constants/colors';
import { MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '@/constants/typography';
import { useAppTheme } from '@/hooks/useAppTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  children: ReactNode;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  align = 'left',
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
