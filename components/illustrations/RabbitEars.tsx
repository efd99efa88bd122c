import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { FACE_COLORS } from '@/constants/illustration-colors';

export function UprightEars({ color }: { color: string }): ReactElement {
  return (
    <>
      <Path d="M38 49C29 39 26 13 34 9c9-3 15 22 14 38Z" fill={color} />
      <Path d="M62 49c9-10 12-36 4-40-9-3-15 22-14 38Z" fill={color} />
      <Path d="M41 42c-6-7-9-24-5.5-26C40 15 44 32 43.5 42Z" fill={FACE_COLORS.blush} />
      <Path d="M59 42c6-7 9-24 5.5-26C60 15 56 32 56.5 42Z" fill={FACE_COLORS.blush} />
    </>
  );
}

export function LopEars({ color }: { color: string }): ReactElement {
  return (
    <>
      <Path d="M38 42C24 38 12 60 14 78c1 9 11 9 15 0 4-10 2-24 9-36Z" fill={color} />
      <Path d="M62 42c14-4 26 18 24 36-1 9-11 9-15 0-4-10-2-24-9-36Z" fill={color} />
    </>
  );
}
