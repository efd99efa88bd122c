import type { ReactElement } from 'react';

import { RabbitScene } from '@/components/illustrations/RabbitScene';
import { FAWN_LOP, GINGER_DUTCH } from '@/components/illustrations/scene-appearances';
import { SCENE_OBJECTS } from '@/components/illustrations/scene-objects';
import type { ColorToken } from '@/constants/colors';
import type { RabbitAppearance } from '@/lib/rabbits/rabbit-appearance';

export type IllustrationName = keyof typeof SCENE_OBJECTS;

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
  return (
    <RabbitScene {...SCENES[name]} width={width} isAsleep={name === 'allDone'}>
      {SCENE_OBJECTS[name]}
    </RabbitScene>
  );
}
