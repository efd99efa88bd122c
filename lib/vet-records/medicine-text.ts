import { COMMON_MEDICINES } from '@/constants/vet-suggestions';
import { matchesQuery } from '@/lib/format/search';

const MEDICINE_WORD_PATTERN =
  /\b(med|medicine|medication|dose|pill|tablet|drops|ointment|injection|antibiotic|painkiller|pain relief)s?\b/i;
// A whole number of milliliters is as likely to be water.
const DOSE_PATTERN = /\d ?mg\b|[.,]\d+ ?ml\b/i;

/** Reports whether `text` names a common medicine, a kind of medicine or a dose. */
export function mentionsMedicine(text: string): boolean {
  return (
    MEDICINE_WORD_PATTERN.test(text) ||
    DOSE_PATTERN.test(text) ||
    COMMON_MEDICINES.some((name) => matchesQuery(text, name))
  );
}
