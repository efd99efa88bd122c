import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import {
  getBodyColors,
  RabbitHead,
  type RabbitHeadProps,
} from '@/components/illustrations/RabbitHead';

/** Draws a whole rabbit, seen from the front, in a 100 by 124 coordinate space. */
export function SittingRabbit({ appearance, isAsleep }: RabbitHeadProps): ReactElement {
  const { base, shade, light } = getBodyColors(appearance);
  return (
    <>
      <Path
        d="M50 72c16 0 27 19 27 34 0 12-10 16-27 16s-27-4-27-16c0-15 11-34 27-34Z"
        fill={base}
      />
      <Ellipse cx={50} cy={102} rx={13} ry={16} fill={light} />
      <Ellipse cx={50} cy={81} rx={17} ry={5} fill={shade} opacity={0.6} />
      <Ellipse cx={29} cy={119} rx={10} ry={5} fill={shade} />
      <Ellipse cx={71} cy={119} rx={10} ry={5} fill={shade} />
      <Ellipse cx={43.5} cy={119} rx={6} ry={5} fill={light} />
      <Ellipse cx={56.5} cy={119} rx={6} ry={5} fill={light} />
      <RabbitHead appearance={appearance} isAsleep={isAsleep} />
    </>
  );
}
