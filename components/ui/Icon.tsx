import { Ionicons } from '@react-native-vector-icons/ionicons';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/colors';
import { type IconName, isMaterialIconName } from '@/constants/icons';
import { useAppTheme } from '@/hooks/useAppTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative glyph. Screen readers skip it, so the adjacent text must carry the meaning. */
export function Icon({ name, size = 20, color = 'onSurfaceVariant' }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  if (isMaterialIconName(name)) {
    return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
  }
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
