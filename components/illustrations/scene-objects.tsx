import { Circle, G, Path, Rect } from 'react-native-svg';

import { OBJECT_COLORS } from '@/constants/illustration-colors';

const { paper, ink, line, wood, straw, leaf, coral, teal, sky, indigo } = OBJECT_COLORS;

/** The object beside the rabbit in each illustration, in an 80 by 80 coordinate space. */
export const SCENE_OBJECTS = {
  rabbits: (
    <>
      <Path d="M51 26c-5-9-3-17 1-21 4 5 4 12 2 18 3-7 9-11 16-10-1 7-8 13-16 14Z" fill={leaf} />
      <Path d="M44 26c5-5 15 0 14 7L40 64l-10-5Z" fill={coral} />
      <Path d="M28 58C14 54 10 42 13 32c12 2 20 13 19 26Z" fill={leaf} />
      <Path d="M6 55h64l-5 19q-2 6-8 6H19q-6 0-8-6Z" fill={teal} />
      <Path d="M38 74c-11-7-5-15 0-9 5-6 11 2 0 9Z" fill={paper} />
    </>
  ),
  logs: (
    <G transform="rotate(6 40 80)">
      <Rect x={8} y={8} width={56} height={71} rx={7} fill={wood} />
      <Rect x={13} y={15} width={46} height={58} rx={3} fill={paper} />
      <Rect x={25} y={4} width={22} height={14} rx={4} fill={teal} />
      <Path d="m19 31 3 3 5-6M19 45l3 3 5-6" stroke={teal} strokeWidth={3} />
      <Path d="M34 31h18M34 45h18M34 59h11M23 59h.1" stroke={line} strokeWidth={4} />
    </G>
  ),
  reminders: (
    <>
      <Path d="m22 68-6 10m38-10 6 10" stroke={wood} strokeWidth={5} />
      <Path d="M8 29a13 13 0 0 1 20-16Zm60 0a13 13 0 0 0-20-16Z" fill={straw} />
      <Circle cx={38} cy={47} r={25} fill={paper} stroke={teal} strokeWidth={7} />
      <Path d="M38 32v15l10 7" stroke={ink} strokeWidth={3.5} />
    </>
  ),
  allDone: (
    <>
      <Circle cx={40} cy={53} r={27} fill={teal} />
      <Path d="m28 54 8 8 16-18" stroke={paper} strokeWidth={6} />
      <Path
        d="M14 8q1 9 9 10-8 1-9 10-1-9-9-10 8-1 9-10Zm48 0q1 6 6 7-5 1-6 7-1-6-6-7 5-1 6-7Z"
        fill={straw}
      />
    </>
  ),
  trends: (
    <>
      <Path d="m22 58-6 20m40-20 6 20" stroke={wood} strokeWidth={5} />
      <Rect x={5} y={10} width={68} height={50} rx={6} fill={paper} stroke={wood} strokeWidth={4} />
      <Path d="M15 51h48" stroke={line} strokeWidth={2} />
      <Path d="m17 41 14-11 14 5 16-13" stroke={indigo} strokeWidth={3} />
      <Path d="M17 41h.1M31 30h.1M45 35h.1M61 22h.1" stroke={indigo} strokeWidth={8} />
    </>
  ),
  vet: (
    <>
      <Rect x={26} y={18} width={26} height={20} rx={6} stroke={wood} strokeWidth={5} />
      <Rect x={5} y={29} width={68} height={51} rx={9} fill={coral} />
      <Circle cx={39} cy={54} r={17} fill={paper} />
      <Path d="M39 45v18m-9-9h18" stroke={teal} strokeWidth={6} />
    </>
  ),
  photos: (
    <>
      <Rect x={8} y={12} width={52} height={62} rx={4} fill={straw} transform="rotate(-9 34 43)" />
      <G transform="rotate(7 44 47)">
        <Rect x={17} y={15} width={54} height={63} rx={4} fill={paper} stroke={line} />
        <Rect x={22} y={20} width={44} height={42} fill={sky} />
        <Circle cx={55} cy={31} r={5.5} fill={paper} />
        <Path d="M22 50q11-14 24 2 10-9 20-2v12H22Z" fill={leaf} />
      </G>
    </>
  ),
  milestones: (
    <>
      <Path d="M39 26v16" stroke={teal} strokeWidth={5} />
      <Path d="M39 6c8 9 5 15 0 15s-8-6 0-15Z" fill={straw} />
      <Rect x={11} y={40} width={56} height={37} rx={8} fill={straw} />
      <Path d="M11 48q0-8 8-8h40q8 0 8 8v6q-7 9-14 0-7 9-14 0-7 9-14 0-7 9-14 0Z" fill={coral} />
      <Path d="M23 68h.1M39 68h.1M55 68h.1" stroke={paper} strokeWidth={4} />
      <Path d="M5 78h68" stroke={teal} strokeWidth={5} />
    </>
  ),
  search: (
    <>
      <Path d="m48 54 17 22" stroke={wood} strokeWidth={9} />
      <Circle cx={33} cy={34} r={23} fill={sky} fillOpacity={0.45} stroke={teal} strokeWidth={7} />
      <Path d="M20 32q2-10 12-11" stroke={paper} strokeWidth={3.5} />
    </>
  ),
  offline: (
    <>
      <Path d="M19 46a14 14 0 0 1 0-28 21 21 0 0 1 39-2 15 15 0 0 1 2 30Z" fill={indigo} />
      <Path d="m22 55-3 8m21-8-6 17m24-17-3 8" stroke={sky} strokeWidth={4.5} />
    </>
  ),
  error: (
    <>
      <Path d="M39 50v28" stroke={wood} strokeWidth={6} />
      <Path d="m39 9 26 44H13Z" fill={straw} stroke={straw} strokeWidth={10} />
      <Path d="M39 23v14m0 10h.1" stroke={ink} strokeWidth={5} />
    </>
  ),
  household: (
    <>
      <Path d="M9 80V38l9-19L40 8l22 11 9 19v42Z" fill={coral} />
      <Path d="m6 42 11-24L40 6l23 12 11 24" stroke={wood} strokeWidth={6} />
      <Circle cx={40} cy={30} r={7} fill={straw} stroke={paper} strokeWidth={2.5} />
      <Path d="M26 49h28v29H26Zm0 0 28 29m0-29L26 78" stroke={paper} strokeWidth={3} />
    </>
  ),
};
