import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';

/** Material Design icons for subjects that Ionicons lacks. */
const MATERIAL_ICON_NAMES = [
  'barley',
  'broom',
  'cake-variant',
  'carrot',
  'grain',
  'needle',
  'pill',
  'rabbit',
  'stethoscope',
  'tooth',
] as const;

type MaterialIconName = (typeof MATERIAL_ICON_NAMES)[number];

export type IconName = IoniconsIconName | MaterialIconName;

export function isMaterialIconName(name: IconName): name is MaterialIconName {
  return MATERIAL_ICON_NAMES.some((materialName) => materialName === name);
}
