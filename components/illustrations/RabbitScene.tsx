import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G } from 'react-native-svg';

import type { RabbitHeadProps } from '@/components/illustrations/RabbitHead';
import { SittingRabbit } from '@/components/illustrations/SittingRabbit';
import { WheatStalk } from '@/components/illustrations/WheatStalk';
import { type ColorToken, getTintColor } from '@/constants/colors';
import { OBJECT_COLORS } from '@/constants/illustration-colors';
import { useAppTheme } from '@/hooks/useAppTheme';

interface RabbitSceneProps extends RabbitHeadProps {
  color: ColorToken;
  width: number;
  /** The object beside the rabbit, in an 80 by 80 coordinate space. */
  children: ReactNode;
}

export function RabbitScene({
  color,
  width,
  children,
  ...rabbitProps
}: RabbitSceneProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 160) / 220} viewBox="0 0 220 160">
        <Circle cx={110} cy={77} r={74} fill={getTintColor(colors[color])} />
        <Ellipse cx={110} cy={146} rx={102} ry={10} fill={colors.surfaceInset} />
        <WheatStalk
          color={OBJECT_COLORS.straw}
          transform="translate(26 146) rotate(-9) scale(0.62)"
        />
        <WheatStalk
          color={OBJECT_COLORS.straw}
          transform="translate(199 146) rotate(10) scale(0.48)"
        />
        <G transform="translate(114 66)" fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
        <G transform="translate(20 15) scale(1.08)">
          <SittingRabbit {...rabbitProps} />
        </G>
      </Svg>
    </View>
  );
}
