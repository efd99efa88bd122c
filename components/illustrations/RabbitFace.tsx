import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { FACE_COLORS } from '@/constants/illustration-colors';

export function RabbitFace({ isAsleep }: { isAsleep: boolean }): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <G fill={FACE_COLORS.blush} opacity={0.55}>
        <Ellipse cx={33.5} cy={68} rx={4} ry={2.8} />
        <Ellipse cx={66.5} cy={68} rx={4} ry={2.8} />
      </G>
      {isAsleep ? (
        <Path
          d="M36 60q3.5 4 7 0M57 60q3.5 4 7 0"
          stroke={FACE_COLORS.eye}
          strokeWidth={1.8}
          fill="none"
        />
      ) : (
        <>
          <Ellipse cx={39.5} cy={60.5} rx={3} ry={3.4} fill={FACE_COLORS.eye} />
          <Ellipse cx={60.5} cy={60.5} rx={3} ry={3.4} fill={FACE_COLORS.eye} />
          <Circle cx={40.5} cy={59.2} r={1.1} fill={FACE_COLORS.highlight} />
          <Circle cx={61.5} cy={59.2} r={1.1} fill={FACE_COLORS.highlight} />
        </>
      )}
      <Path
        d="M50 69v3q-2.5 3.5-5.5 1M50 72q2.5 3.5 5.5 1"
        stroke={FACE_COLORS.mouth}
        strokeWidth={1.3}
        fill="none"
      />
      <Path
        d="M47.5 66.5h5L50 69Z"
        fill={FACE_COLORS.nose}
        stroke={FACE_COLORS.nose}
        strokeWidth={2}
      />
    </G>
  );
}
