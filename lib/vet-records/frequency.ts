import { minBy } from 'es-toolkit';

import type { Medication } from '@/lib/api/types';
import { addDays, type CalendarDate } from '@/lib/time/calendar';
import { normalizeNumericText } from '@/lib/units/decimal';

export interface Frequency {
  intervalHours: number;
  /** Index in the parsed text at which the frequency phrase starts. */
  index: number;
}

const NUMBER_WORDS: Record<string, number> = {
  a: 1,
  one: 1,
  once: 1,
  two: 2,
  twice: 2,
  other: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  twelve: 12,
  fourteen: 14,
};

// "OD" is absent: it means either once daily or right eye.
const ABBREVIATION_HOURS: Record<string, number> = {
  sid: 24,
  qd: 24,
  bid: 12,
  bd: 12,
  tid: 8,
  tds: 8,
  qid: 6,
  qds: 6,
  eod: 48,
  qod: 48,
};

function parseCount(text = '1'): number {
  return NUMBER_WORDS[text.toLowerCase()] ?? Number(text);
}

const FREQUENCY_RULES: { pattern: RegExp; getHours(capture?: string): number | undefined }[] = [
  {
    pattern:
      /\b(once|twice|(?:\d|one|two|three|four)(?=\s*(?:x|×|times?)))(?:\s*(?:x|×|times?))?[\s-]*(?:daily|(?:a|per|each|every|\/)?[\s-]*day)\b/gi,
    getHours: (count) => 24 / parseCount(count),
  },
  { pattern: /\b(?:every|q)\s*(\d+|[a-z]+)\s*(?:hours?|hrs?|h)\b/gi, getHours: parseCount },
  {
    pattern: /\b(?:every|q)\s*(\d+|[a-z]+)?\s*days?\b/gi,
    getHours: (count) => 24 * parseCount(count),
  },
  {
    pattern: /\b([sbtq]\.?i\.?d|[bq]d|[tq]ds|[eq]od)\b/gi,
    getHours: (abbreviation = '') =>
      ABBREVIATION_HOURS[abbreviation.toLowerCase().replace(/\./g, '')],
  },
  { pattern: /\b(?:every )?morning (?:and|&) (?:night|evening)\b/gi, getHours: () => 12 },
  { pattern: /\b(?:once a week|(?:once )?weekly)\b/gi, getHours: () => 7 * 24 },
  { pattern: /^\s*daily\b/gi, getHours: () => 24 },
];

// Wording that makes the schedule conditional or changing, or that no rule has consumed.
const QUALIFIER_PATTERN =
  /\b(prn|needed|required|necessary|if|when|then|or|up to|max|maximum|no|not|except|taper|reduce|increase|off|alternate|every|once|twice|times|daily|(a|per) week|q ?\d+\w*)\b/i;
// Text that extends the phrase after it, as in "2-3 times a day" or "2x weekly".
const PHRASE_PREFIX_PATTERN = /(\d\s?[-–/.,x×]|\bto|\bbi-)\s?$/i;

/** Returns the dosing interval that `text` states, or null unless it states exactly one. */
export function parseFrequency(text: string): Frequency | null {
  const frequencies: Frequency[] = [];
  let remainingText = text;
  for (const { pattern, getHours } of FREQUENCY_RULES) {
    for (const match of remainingText.matchAll(pattern)) {
      frequencies.push({ intervalHours: getHours(match[1]) ?? NaN, index: match.index });
    }
    remainingText = remainingText.replace(pattern, (phrase) => ' '.repeat(phrase.length));
  }
  const first = minBy(frequencies, ({ index }) => index);
  if (!first?.intervalHours) return null;
  const isAmbiguous =
    frequencies.some(({ intervalHours }) => intervalHours !== first.intervalHours) ||
    QUALIFIER_PATTERN.test(remainingText.replace(/for a week/i, '')) ||
    PHRASE_PREFIX_PATTERN.test(text.slice(0, first.index));
  return isAmbiguous ? null : first;
}

/** Returns the days in "for 7 days" or "in two weeks", or null unless `text` has one such period. */
export function parsePeriodDays(text: string, preposition: 'for' | 'in'): number | null {
  const pattern = new RegExp(`\\b${preposition} (\\d{1,3}|[a-z]+) ?(day|week)s?\\b`, 'g');
  const [match, otherMatch] = normalizeNumericText(text).matchAll(pattern);
  if (!match || otherMatch) return null;
  return parseCount(match[1]) * (match[2] === 'week' ? 7 : 1) || null;
}

/** Returns the last day of the period in "for 7 days", counting `startDate` as the first. */
export function computeCourseEndDate(text: string, startDate: CalendarDate): CalendarDate | null {
  const dayCount = parsePeriodDays(text, 'for');
  return dayCount ? addDays(startDate, dayCount - 1) : null;
}

/** Returns `until`, or else the end of a period that `frequency` states for the whole course. */
export function findMedicationEndDate(
  { until, frequency }: Medication,
  visitDate: CalendarDate,
): CalendarDate | null {
  // The period of a changing frequency, as in "for 7 days, then once daily", is not its end.
  return until ?? (parseFrequency(frequency) && computeCourseEndDate(frequency, visitDate));
}
