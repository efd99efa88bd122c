import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { type ColorToken, getTintColor } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADII } from '@/constants/spacing';
import { useAppTheme } from '@/hooks/useAppTheme';

interface IconCircleProps {
  icon: IconName;
  color: ColorToken;
  size?: number;
}

export function IconCircle({ icon, color, size = 40 }: IconCircleProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = getTintColor(colors[color]);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
