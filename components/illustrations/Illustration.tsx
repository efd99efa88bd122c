import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { getBodyColors, RabbitHead } from '@/components/illustrations/RabbitHead';
import { SCENE_OBJECTS } from '@/components/illustrations/scene-objects';
import { WheatStalk } from '@/components/illustrations/WheatStalk';
import { type ColorToken, getTintColor } from '@/constants/colors';
import { OBJECT_COLORS } from '@/constants/illustration-colors';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { RabbitAppearance } from '@/lib/rabbits/rabbit-appearance';

export type IllustrationName = keyof typeof SCENE_OBJECTS;

const FAWN_LOP: RabbitAppearance = {
  coat: 'fawn',
  marking: 'none',
  hasLopEars: true,
  hasMane: false,
};
const GINGER_DUTCH: RabbitAppearance = {
  coat: 'ginger',
  marking: 'blaze',
  hasLopEars: false,
  hasMane: false,
};

const SCENES: Record<IllustrationName, { color: ColorToken; appearance: RabbitAppearance }> = {
  rabbits: { color: 'rabbits', appearance: GINGER_DUTCH },
  logs: { color: 'hay', appearance: FAWN_LOP },
  reminders: { color: 'today', appearance: GINGER_DUTCH },
  allDone: { color: 'primary', appearance: FAWN_LOP },
  trends: { color: 'weight', appearance: GINGER_DUTCH },
  vet: { color: 'health', appearance: FAWN_LOP },
  photos: { color: 'water', appearance: GINGER_DUTCH },
  milestones: { color: 'behavior', appearance: FAWN_LOP },
  search: { color: 'resources', appearance: GINGER_DUTCH },
  offline: { color: 'water', appearance: FAWN_LOP },
  error: { color: 'warning', appearance: FAWN_LOP },
  household: { color: 'household', appearance: GINGER_DUTCH },
};

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export function Illustration({ name, width = 220 }: IllustrationProps): ReactElement {
  const { colors } = useAppTheme();
  const { color, appearance } = SCENES[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 160) / 220} viewBox="0 0 220 160">
        <Circle cx={110} cy={77} r={74} fill={getTintColor(colors[color])} />
        <Ellipse cx={110} cy={146} rx={102} ry={10} fill={colors.surfaceInset} />
        <WheatStalk
          color={OBJECT_COLORS.straw}
          transform="translate(26 146) rotate(-9) scale(0.62)"
        />
        <WheatStalk
          color={OBJECT_COLORS.straw}
          transform="translate(199 146) rotate(10) scale(0.48)"
        />
        <G transform="translate(114 66)" fill="none" strokeLinecap="round" strokeLinejoin="round">
          {SCENE_OBJECTS[name]}
        </G>
        <G transform="translate(20 15) scale(1.08)">
          <RabbitBody appearance={appearance} />
          <RabbitHead appearance={appearance} isAsleep={name === 'allDone'} />
        </G>
      </Svg>
    </View>
  );
}

function RabbitBody({ appearance }: { appearance: RabbitAppearance }): ReactElement {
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
    </>
  );
}
