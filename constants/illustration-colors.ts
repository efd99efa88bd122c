/** `base` fills the head and body, `shade` the ears and markings, and `light` the muzzle. */
export const COAT_COLORS = {
  fawn: { base: '#E8BC8A', shade: '#C4884F', light: '#FBEFDD' },
  ginger: { base: '#E49A5B', shade: '#B96B33', light: '#FBE8D0' },
  cream: { base: '#F3E2C3', shade: '#D9BE92', light: '#FFF9EE' },
  white: { base: '#FBF4E9', shade: '#E2D5C3', light: '#FFFFFF' },
  gray: { base: '#CFD0D8', shade: '#9FA2B1', light: '#F4F2F1' },
  brown: { base: '#A57B5B', shade: '#7A563C', light: '#E6CFB6' },
  black: { base: '#575662', shade: '#3A3943', light: '#9C9AA5' },
};

export type Coat = keyof typeof COAT_COLORS;

export const FACE_COLORS = {
  eye: '#221C1B',
  highlight: '#FFFFFF',
  nose: '#D4786F',
  blush: '#EFA9A2',
  mouth: '#4A3632',
};

/** Avatar backgrounds, keyed by the theme token that is the rabbit's accent color. */
export const AVATAR_BACKGROUNDS = {
  rabbits: '#B9765A',
  household: '#6F78AE',
  resources: '#6F925F',
  water: '#55899F',
  behavior: '#976C9C',
  today: '#9A8A52',
  health: '#5C9186',
};

export type AccentColor = keyof typeof AVATAR_BACKGROUNDS;

export const OBJECT_COLORS = {
  paper: '#FBF4E9',
  ink: '#33464A',
  line: '#C9BFAE',
  wood: '#B9855A',
  straw: '#E2C477',
  leaf: '#7FB26A',
  coral: '#E9836F',
  teal: '#5FA9A4',
  sky: '#9CCBE0',
  indigo: '#8794DD',
};

export const NIGHT_SCENE_COLORS = { disc: '#E9D9A6', hill: '#2F5753', wheat: '#C9B383' };
export const DAY_SCENE_COLORS = { disc: '#F4CB6B', hill: '#9DC3A5', wheat: '#B08F45' };
export const SILHOUETTE_COLOR = '#1F2A2C';
