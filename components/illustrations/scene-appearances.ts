import type { RabbitAppearance } from '@/lib/rabbits/rabbit-appearance';

export const BROWN_REX: RabbitAppearance = {
  coat: 'brown',
  marking: 'none',
  hasLopEars: false,
  hasMane: false,
};
export const FAWN_LOP: RabbitAppearance = { ...BROWN_REX, coat: 'fawn', hasLopEars: true };
export const FAWN_LIONHEAD: RabbitAppearance = { ...BROWN_REX, coat: 'fawn', hasMane: true };
export const BROWN_LOP: RabbitAppearance = { ...BROWN_REX, marking: 'blaze', hasLopEars: true };
export const GINGER_DUTCH: RabbitAppearance = { ...BROWN_REX, coat: 'ginger', marking: 'blaze' };
