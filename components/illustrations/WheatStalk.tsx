import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

const GRAIN_OFFSETS = [-36, -48, -60];

/** Draws a stalk 85 units tall, rooted at the origin of `transform`. */
export function WheatStalk({
  color,
  transform,
}: {
  color: string;
  transform: string;
}): ReactElement {
  return (
    <G transform={transform} fill={color}>
      <Path d="M-1 0h2v-68c5-5 3-14-1-17-4 3-6 12-1 17Z" />
      {GRAIN_OFFSETS.map((offset) => (
        <Path
          key={offset}
          d={`M0 ${offset}c7 0 11-7 10-14-7 1-10 7-10 14 0-7-3-13-10-14-1 7 3 14 10 14Z`}
        />
      ))}
    </G>
  );
}
