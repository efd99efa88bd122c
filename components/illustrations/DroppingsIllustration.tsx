import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { COAT_COLORS } from '@/constants/illustration-colors';
import type { FecalOutput } from '@/lib/logs/describe-log';

const { base, shade, light } = COAT_COLORS.brown;

// Each zero-length segment is drawn as a pellet by its round line cap.
const DRAWINGS: Record<FecalOutput, ReactElement> = {
  normal: (
    <Path
      d="M15 12h.1M26 13h.1M10 22h.1M20.5 21.5h.1M30.5 23h.1M16 31h.1M25.5 31h.1"
      strokeWidth={8.5}
    />
  ),
  small: (
    <Path d="M15 13h.1M25 13h.1M11 21h.1M20 20h.1M29 22h.1M16 28h.1M24 28h.1" strokeWidth={4} />
  ),
  few: <Path d="M14 18h.1M26 23h.1" strokeWidth={8.5} />,
  soft: (
    <>
      <Path d="M12 28c-6 0-6-8 0-9 0-8 10-9 13-3 7-1 11 12 2 12Z" fill={shade} />
      <Path d="M16 19q1-4 5-3" stroke={light} strokeWidth={1.5} />
    </>
  ),
  strung: (
    <>
      <Path d="M10 14q2 11 10 7t10 5" strokeWidth={1.2} />
      <Path d="M10 13h.1M20 21h.1M30 27h.1" strokeWidth={8} />
    </>
  ),
  watery: (
    <G fill={base} stroke="none">
      <Path d="M6 25c0-4 7-3 10-4 6-2 18 0 18 4 0 3-5 2-7 4-5 4-21 1-21-4Z" />
      <Path d="M20 6c6 7 4 11 0 11s-6-4 0-11Z" />
    </G>
  ),
  none: (
    <G strokeWidth={2}>
      <Circle cx={20} cy={20} r={10} />
      <Path d="m13 27 14-14" />
    </G>
  ),
};

export function DroppingsIllustration({ fecalOutput }: { fecalOutput: FecalOutput }): ReactElement {
  return (
    <Svg width={40} height={40} viewBox="0 0 40 40">
      <Circle cx={20} cy={20} r={20} fill={COAT_COLORS.cream.base} />
      <G stroke={shade} strokeLinecap="round" fill="none">
        {DRAWINGS[fecalOutput]}
      </G>
    </Svg>
  );
}
