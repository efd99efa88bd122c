import { uniqBy } from 'es-toolkit';

import { SYMPTOM_ALIASES } from '@/constants/symptom-tags';
import { normalizeSearchText } from '@/lib/format/search';
import { describeTag } from '@/lib/logs/describe-log';

function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(/'|[.!]+$/g, '');
}

function isNameOfTag(text: string, tag: string): boolean {
  const names = [describeTag(tag), ...(SYMPTOM_ALIASES.get(tag) ?? [])];
  return names.some((name) => normalizeName(name) === normalizeName(text));
}

export function splitTags(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map((tag) => tag.trim())
    .filter(Boolean);
}

/**
 * Appends the comma-separated tags of `text` to `selectedTags`. Typing the label or an alias of one of
 * `knownTags` selects that tag, so that "not eating" raises the same alert as its chip.
 */
export function mergeTags(
  selectedTags: readonly string[],
  text: string,
  knownTags: readonly string[],
): string[] {
  const typedTags = splitTags(text).map(
    (tag) => knownTags.find((knownTag) => isNameOfTag(tag, knownTag)) ?? tag,
  );
  return uniqBy([...selectedTags, ...typedTags], (tag) => normalizeName(describeTag(tag)));
}
