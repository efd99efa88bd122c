import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { LopEars, UprightEars } from '@/components/illustrations/RabbitEars';
import { RabbitFace } from '@/components/illustrations/RabbitFace';
import { COAT_COLORS } from '@/constants/illustration-colors';
import type { RabbitAppearance } from '@/lib/rabbits/rabbit-appearance';

export interface RabbitHeadProps {
  appearance: RabbitAppearance;
  isAsleep?: boolean;
}

const HEAD_PATH = 'M50 40c14 0 25 13 25 26 0 12-11 17-25 17s-25-5-25-17c0-13 11-26 25-26Z';
const BLAZE_PATH = 'M48 40h4c0 14 4 23 11 31 2 8-5 12-13 12s-15-4-13-12c7-8 11-17 11-31Z';
const MANE_PATH =
  'M42 38q8-9 16 0 12-3 14 8 11 3 7 14 8 8-1 16 1 11-11 11-6 9-17 4-11 5-17-4-12 0-11-11-9-8-1-16-4-11 7-14 2-11 14-8Z';

/** Returns the colors of the head and body. A patched or pointed rabbit is mostly white. */
export function getBodyColors({ coat, marking }: RabbitAppearance): typeof COAT_COLORS.white {
  return COAT_COLORS[marking === 'patch' || marking === 'points' ? 'white' : coat];
}

/** Draws a head, seen from the front, in a 100 by 100 coordinate space. */
export function RabbitHead({ appearance, isAsleep = false }: RabbitHeadProps): ReactElement {
  const { coat, marking, hasLopEars, hasMane } = appearance;
  const coatColors = COAT_COLORS[coat];
  const bodyColors = getBodyColors(appearance);
  const muzzleColor = marking === 'points' ? coatColors.light : bodyColors.light;

  return (
    <>
      {!hasLopEars && <UprightEars color={coatColors.base} />}
      {hasMane && <Path d={MANE_PATH} fill={bodyColors.shade} />}
      <Path d={HEAD_PATH} fill={bodyColors.base} />
      {marking === 'patch' && <Ellipse cx={62} cy={58.5} rx={8} ry={9} fill={coatColors.base} />}
      {marking === 'blaze' ? (
        <Path d={BLAZE_PATH} fill={COAT_COLORS.white.base} />
      ) : (
        <Ellipse cx={50} cy={71.5} rx={11} ry={8} fill={muzzleColor} />
      )}
      <RabbitFace isAsleep={isAsleep} />
      {hasLopEars && <LopEars color={coatColors.shade} />}
    </>
  );
}
