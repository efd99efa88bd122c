import type { ReactElement } from 'react';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { COAT_COLORS, FACE_COLORS } from '@/constants/illustration-colors';

const NEUTRAL_MOOD = 3;
const MAX_MOOD = 5;
const EAR_ANGLES = [116, 75, 36, 20, 8];

/** A face whose ears and mouth rise with `mood`, from 1 to 5. */
export function MoodIllustration({ mood }: { mood: number }): ReactElement {
  const { base, shade } = COAT_COLORS.fawn;
  const earAngle = EAR_ANGLES[mood - 1];
  const mouthCurve = (mood - NEUTRAL_MOOD) * 2.5;
  return (
    <Svg width={40} height={40} viewBox="0 0 40 40">
      <Ellipse
        cx={14}
        cy={9}
        rx={3.6}
        ry={8.5}
        fill={shade}
        transform={`rotate(-${earAngle} 16 16)`}
      />
      <Ellipse
        cx={26}
        cy={9}
        rx={3.6}
        ry={8.5}
        fill={shade}
        transform={`rotate(${earAngle} 24 16)`}
      />
      <Ellipse cx={20} cy={26} rx={13} ry={12} fill={base} />
      <G stroke={FACE_COLORS.eye} strokeLinecap="round" fill="none">
        {mood === MAX_MOOD ? (
          <Path d="M13 24q2-3 4 0m6 0q2-3 4 0" strokeWidth={1.5} />
        ) : (
          <Path d="M15 23.5h.1M25 23.5h.1" strokeWidth={3} />
        )}
        <Path d="M19.5 27h1" stroke={FACE_COLORS.nose} strokeWidth={2.4} />
        <Path d={`M16 ${31.5 - mouthCurve / 4}q4 ${mouthCurve} 8 0`} strokeWidth={1.5} />
      </G>
    </Svg>
  );
}
