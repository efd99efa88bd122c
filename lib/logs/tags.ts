import { uniqBy } from 'es-toolkit';

import { normalizeSearchText } from '@/lib/format/search';
import { describeTag } from '@/lib/logs/describe-log';

function normalizeTag(tag: string): string {
  return normalizeSearchText(describeTag(tag)).replace(/[.!]+$/, '');
}

export function splitTags(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map((tag) => tag.trim())
    .filter(Boolean);
}

/**
 * Appends the comma-separated tags of `text` to `selectedTags`. Typing the label of one of
 * `knownTags` selects that tag, so that "not eating" raises the same alert as its chip.
 */
export function mergeTags(
  selectedTags: readonly string[],
  text: string,
  knownTags: readonly string[],
): string[] {
  const typedTags = splitTags(text).map(
    (tag) => knownTags.find((knownTag) => normalizeTag(knownTag) === normalizeTag(tag)) ?? tag,
  );
  return uniqBy([...selectedTags, ...typedTags], normalizeTag);
}
