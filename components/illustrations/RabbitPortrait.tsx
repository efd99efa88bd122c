import type { ReactElement } from 'react';
import Svg, { Ellipse, G, Rect } from 'react-native-svg';

import { getBodyColors, RabbitHead } from '@/components/illustrations/RabbitHead';
import { AVATAR_BACKGROUNDS } from '@/constants/illustration-colors';
import {
  getRabbitAccentColor,
  getRabbitAppearance,
  type RabbitTraits,
} from '@/lib/rabbits/rabbit-appearance';

/** The square drawing of a rabbit without a photo. It fills its parent. */
export function RabbitPortrait({ rabbit }: { rabbit: RabbitTraits }): ReactElement {
  const appearance = getRabbitAppearance(rabbit);
  const bodyColors = getBodyColors(appearance);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Rect width={100} height={100} fill={AVATAR_BACKGROUNDS[getRabbitAccentColor(rabbit.id)]} />
      <G transform={appearance.hasLopEars ? 'translate(-3 -16) scale(1.06)' : 'translate(0 1)'}>
        <Ellipse cx={50} cy={104} rx={29} ry={28} fill={bodyColors.base} />
        <Ellipse cx={50} cy={104} rx={14} ry={17} fill={bodyColors.light} />
        <Ellipse cx={50} cy={81} rx={17} ry={5} fill={bodyColors.shade} opacity={0.6} />
        <RabbitHead appearance={appearance} />
      </G>
    </Svg>
  );
}
