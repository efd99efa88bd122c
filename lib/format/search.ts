import { deburr } from 'es-toolkit';

export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();
}

/** Reports whether `text` contains every word of `query`, ignoring case and diacritics. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}
