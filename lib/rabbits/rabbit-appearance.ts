import { type AccentColor, AVATAR_BACKGROUNDS, type Coat } from '@/constants/illustration-colors';
import type { Rabbit } from '@/lib/api/types';

export type Marking = 'none' | 'blaze' | 'patch' | 'points';

export interface RabbitAppearance {
  coat: Coat;
  marking: Marking;
  hasLopEars: boolean;
  hasMane: boolean;
}

export type RabbitTraits = Pick<Rabbit, 'id' | 'breed' | 'color'>;

const ACCENT_COLORS = Object.keys(AVATAR_BACKGROUNDS) as AccentColor[];

const DEFAULT_COATS: Coat[] = ['fawn', 'gray', 'cream', 'brown', 'ginger'];

// The first match applies, so "black and white" is black and "blue-eyed white" is white.
const COAT_PATTERNS: [Coat, RegExp][] = [
  ['white', /eyed white|albino|\b[rb]ew\b/i],
  ['gray', /gr[ae]y|blue|silver|lilac|chinchilla|smoke|steel|opal/i],
  ['black', /black|seal/i],
  ['brown', /brown|chocolate|agouti|chestnut|castor|sable|tort/i],
  ['ginger', /ginger|orange|cinnamon|\bred\b/i],
  ['fawn', /fawn|gold|sand|honey|caramel|\btan\b/i],
  ['cream', /cream|beige|ivory|pearl/i],
  ['white', /white/i],
];

const MARKING_PATTERNS: [Marking, RegExp][] = [
  ['points', /point|himalayan|californian/i],
  ['patch', /broken|spot|patch|harlequin|magpie|checkered/i],
  ['blaze', /\bdutch\b|blaze|(and|&|\/)[\s-]*white|white[\s-]*(and|&|\/|with)/i],
];

function selectById<Item>(items: readonly Item[], id: string): Item {
  const hash = [...id].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0, 0);
  return items[hash % items.length] as Item;
}

function findMatch<Value>(patterns: [Value, RegExp][], text: string): Value | undefined {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0];
}

export function getRabbitAccentColor(rabbitId: string): AccentColor {
  return selectById(ACCENT_COLORS, rabbitId);
}

/** Derives an avatar from the profile text. An unrecognized `color` gets a coat fixed by `id`. */
export function getRabbitAppearance({ id, breed, color }: RabbitTraits): RabbitAppearance {
  const breedText = breed ?? '';
  const colorText = color ?? '';
  return {
    coat: findMatch(COAT_PATTERNS, colorText) ?? selectById(DEFAULT_COATS, id),
    marking: findMatch(MARKING_PATTERNS, `${colorText}, ${breedText}`) ?? 'none',
    hasLopEars: /lop\b/i.test(breedText),
    hasMane: /lion|angora|wooll?y|fuzzy|cashmere/i.test(breedText),
  };
}
