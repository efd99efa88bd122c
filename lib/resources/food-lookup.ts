import { partition, sortBy } from 'es-toolkit';
import { singular } from 'pluralize';

import { FOOD_GROUPS, type FoodRating } from '@/constants/resources/foods';
import { normalizeSearchText } from '@/lib/format/search';

export interface Food {
  name: string;
  aliases: string[];
  rating: FoodRating;
  isToxic?: boolean;
  reason: string;
}

export interface FoodLookupResult {
  /** The food that the query names. Null means that it is not listed. */
  match: Food | null;
  /** Other foods with a similar name. They do not answer the query. */
  similarFoods: Food[];
}

export const FOODS: Food[] = sortBy(
  FOOD_GROUPS.flatMap(({ foods, ...details }) =>
    foods.map((entry) => {
      const [name, ...aliases] = typeof entry === 'string' ? [entry] : entry;
      return { name, aliases, ...details };
    }),
  ),
  ['name'],
);

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .split(/[\s,.?!-]+/)
    .filter(Boolean);
}

function toComparisonKey(text: string): string {
  return splitWords(text)
    .map((word) => singular(word))
    .join('');
}

function isSimilarName(name: string, query: string): boolean {
  const nameWords = splitWords(name);
  const queryWords = splitWords(query);
  const isPrefixOfName = queryWords.every((queryWord) =>
    nameWords.some(
      (nameWord) => nameWord.startsWith(queryWord) || nameWord === singular(queryWord),
    ),
  );
  const isPartOfQuery = nameWords.every((nameWord) =>
    queryWords.some((queryWord) => singular(queryWord) === singular(nameWord)),
  );
  return isPrefixOfName || isPartOfQuery;
}

/** Only a whole name is a match, so "cherry leaves" never takes the rating of "cherry". */
export function lookUpFood(query: string): FoodLookupResult {
  const queryKey = toComparisonKey(query);
  if (queryKey === '') return { match: null, similarFoods: [] };
  const [[match = null], otherFoods] = partition(FOODS, ({ name, aliases }) =>
    [name, ...aliases].some((candidate) => toComparisonKey(candidate) === queryKey),
  );
  const similarFoods = otherFoods.filter(({ name, aliases }) =>
    [name, ...aliases].some((candidate) => isSimilarName(candidate, query)),
  );
  return { match, similarFoods };
}
