import { compact, orderBy, uniqBy } from 'es-toolkit';

import {
  COMMON_DIAGNOSES,
  COMMON_MEDICINES,
  COMMON_PROCEDURES,
  COMMON_REASONS,
  DANGEROUS_MEDICINE_PATTERN,
} from '@/constants/vet-suggestions';
import type { VetContact, VetRecord } from '@/lib/api/types';
import { normalizeSearchText } from '@/lib/format/search';

export type VetSuggestions = Record<
  'clinic' | 'vet' | 'reason' | 'diagnoses' | 'procedures' | 'medicines',
  string[]
>;

function listDistinct(names: (string | null)[]): string[] {
  return uniqBy(compact(names), normalizeSearchText);
}

/** A name with a digit can hold a strength or a dose, which the app never suggests. */
function isSuggestibleMedicine(name: string): boolean {
  return !/[\d¼½¾]/.test(name) && !DANGEROUS_MEDICINE_PATTERN.test(normalizeSearchText(name));
}

/** Lists each field's candidates, with the household's most recent entries first. */
export function buildVetSuggestions(
  vetRecords: readonly VetRecord[],
  vetContacts: readonly VetContact[],
): VetSuggestions {
  const records = orderBy(vetRecords, ['date'], ['desc']);
  const contactNames = vetContacts.map(({ name }) => name);
  const doctorNames = contactNames.filter((name) => /^dr\b/i.test(name));
  const medicineNames = records.flatMap(({ medications }) => medications.map(({ name }) => name));
  return {
    clinic: listDistinct([...records.map(({ clinic }) => clinic), ...contactNames]),
    vet: listDistinct([...records.map(({ vet }) => vet), ...doctorNames]),
    reason: COMMON_REASONS,
    diagnoses: listDistinct([
      ...records.flatMap(({ diagnoses }) => diagnoses),
      ...COMMON_DIAGNOSES,
    ]),
    procedures: listDistinct([
      ...records.flatMap(({ procedures }) => procedures),
      ...COMMON_PROCEDURES,
    ]),
    medicines: listDistinct([...medicineNames, ...COMMON_MEDICINES]).filter(isSuggestibleMedicine),
  };
}
