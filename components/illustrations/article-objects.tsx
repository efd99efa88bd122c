import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { BROWN_REX } from '@/components/illustrations/scene-appearances';
import { SCENE_OBJECTS } from '@/components/illustrations/scene-objects';
import { SittingRabbit } from '@/components/illustrations/SittingRabbit';
import { OBJECT_COLORS } from '@/constants/illustration-colors';
import type { ArticleId } from '@/constants/resources/article-types';

const { paper, ink, line, wood, straw, coral, teal, sky, indigo } = OBJECT_COLORS;

/** The object beside the rabbit in each article's picture, in an 80 by 80 coordinate space. */
export const ARTICLE_OBJECTS: Record<ArticleId, ReactElement> = {
  diet: SCENE_OBJECTS.rabbits,
  housing: SCENE_OBJECTS.household,
  grooming: (
    <G transform="rotate(16 30 80)">
      <Path d="M30 46v30" stroke={wood} strokeWidth={10} />
      <Rect x={11} y={2} width={38} height={50} rx={18} fill={wood} />
      <Rect x={16} y={7} width={28} height={40} rx={13} fill={teal} />
      <Path
        d="M25 16h.1M35 16h.1M22 27h.1M30 27h.1M38 27h.1M25 38h.1M35 38h.1"
        stroke={paper}
        strokeWidth={4}
      />
    </G>
  ),
  handling: (
    <>
      <Rect x={27} y={15} width={26} height={18} rx={6} stroke={wood} strokeWidth={5} />
      <Path d="M22 25h36q12 0 13 12l3 35q0 8-8 8H14q-8 0-8-8l3-35q1-12 13-12Z" fill={indigo} />
      <Rect x={19} y={35} width={42} height={36} rx={8} fill={ink} stroke={paper} strokeWidth={3} />
      <Path d="M30 36v34m10-34v34m10-34v34M20 53h40" stroke={paper} strokeWidth={2} />
    </>
  ),
  'gi-stasis': SCENE_OBJECTS.vet,
  droppings: (
    <>
      <Path d="m50 56-3-24m8 24 3-30m2 30 9-24m-4 24 9-14" stroke={straw} strokeWidth={3.5} />
      <Path d="M17 49h.1M28 48h.1M39 49h.1" stroke={wood} strokeWidth={9} />
      <Path d="M7 55h68l-4 19q-1 6-7 6H18q-6 0-7-6Z" fill={indigo} />
      <Path d="M6 55h70" stroke={sky} strokeWidth={6} />
    </>
  ),
  teeth: (
    <>
      <Path
        d="M38 24c14-10 29-3 27 14-1 12-6 14-7 26-2 19-12 19-14 2-2-13-10-13-12 0-2 17-12 17-14-2-1-12-6-14-7-26-2-17 13-24 27-14Z"
        fill={paper}
        stroke={line}
        strokeWidth={2}
      />
      <Path d="M20 38q0-8 8-8" stroke={sky} strokeWidth={3.5} />
      <Path d="M66 0q1 9 9 10-8 1-9 10-1-9-9-10 8-1 9-10Z" fill={straw} />
    </>
  ),
  heat: (
    <>
      <Circle cx={54} cy={4} r={13} fill={straw} />
      <Path
        d="M54-15v-5m0 43v5M35 4h-5m43 0h5M41-9l-4-4m30 30 4 4M67-9l4-4"
        stroke={straw}
        strokeWidth={3.5}
      />
      <Path
        d="M21 54V27a9 9 0 0 1 18 0v27a14 14 0 1 1-18 0Z"
        fill={paper}
        stroke={line}
        strokeWidth={2}
      />
      <Path d="M30 33v30" stroke={coral} strokeWidth={6} />
      <Circle cx={30} cy={65} r={8.5} fill={coral} />
    </>
  ),
  vaccination: (
    <>
      <Path d="M40 10q14 10 30 10c2 30-6 49-30 60C16 69 8 50 10 20q16 0 30-10Z" fill={teal} />
      <Path d="M40 31v24M28 43h24" stroke={paper} strokeWidth={8} />
    </>
  ),
  bonding: (
    <>
      <G transform="translate(-22 -46) scale(1.04)">
        <SittingRabbit isAsleep appearance={BROWN_REX} />
      </G>
      <Path d="M-12-12c-22-14-10-30 0-18 10-12 22 4 0 18Z" fill={coral} />
    </>
  ),
  'body-language': (
    <>
      <Path
        d="M22-12h34q14 0 14 14v16q0 14-14 14H26L6 44l5-17q-3-4-3-9V2q0-14 14-14Z"
        fill={teal}
      />
      <Path d="M39 22C15 7 28-10 39 3c11-13 24 4 0 19Z" fill={paper} />
    </>
  ),
};
