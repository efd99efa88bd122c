import { orderBy } from 'es-toolkit';

import type { VetRecord } from '@/lib/api/types';
import { matchesQuery } from '@/lib/format/search';

function buildSearchText(record: VetRecord): string {
  return [
    record.reason,
    record.clinic,
    record.vet,
    ...record.diagnoses,
    ...record.procedures,
    ...record.medications.map(({ name, dose, frequency }) => [name, dose, frequency].join(' ')),
    record.notes,
    record.ocrText,
  ].join(' ');
}

/** Returns the records that contain every word of `query`, latest visit first. */
export function searchVetRecords<Item extends VetRecord>(
  records: readonly Item[],
  query: string,
): Item[] {
  const matches = query.trim()
    ? records.filter((record) => matchesQuery(buildSearchText(record), query))
    : records;
  return orderBy(matches, ['date', ({ createdAt }) => Date.parse(createdAt)], ['desc', 'desc']);
}

/** Returns the first line of the notes or recognized text that matches a non-blank `query`. */
export function findSearchExcerpt(
  { notes, ocrText }: VetRecord,
  query: string,
): string | undefined {
  if (!query.trim()) return undefined;
  return [notes, ocrText]
    .join('\n')
    .split('\n')
    .find((line) => matchesQuery(line, query));
}
