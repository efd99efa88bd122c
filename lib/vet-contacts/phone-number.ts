export type PhoneNumberProblem = 'tooShort' | 'tooLong' | 'multipleNumbers' | 'invalidCharacters';

export type ParsedPhoneNumber =
  { dialUrl: string; problem?: undefined } | { dialUrl?: undefined; problem: PhoneNumberProblem };

const MIN_DIGIT_COUNT = 3;
// The limit of E.164, plus an international prefix such as 00.
const MAX_DIGIT_COUNT = 17;
const MIN_LOCAL_NUMBER_DIGIT_COUNT = 7;

// Contact apps wrap a copied number in bidirectional control characters.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const LEADING_LABEL = /^[^\d+(]*[\s:./](?=[\d+(])/;
const EXTENSION = /[\s,;(]*(?:extension|ext|x|#|,|;)[\s.:=]*(\d{1,6})\)?$/i;
// The "(0)" of "+44 (0)20" is not dialed after a country code, except in Italy (39).
const TRUNK_PREFIX = /^(\(?(?:\+|00)(?!39)\d{1,3}\)?)[\s-]*\(0\)/;
const SEPARATORS = /[\s()./·-]/g;

/** Removes what pasting adds to a number, such as a "Tel:" label. Keeps the user's grouping. */
export function normalizePhoneNumber(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(DASHES, '-')
    .replace(/\s+/g, ' ')
    .replace(LEADING_LABEL, '')
    .trim();
}

function hasMultipleNumbers(text: string): boolean {
  const digitCounts = text.split(/[a-z/,;|+]/i).map((part) => part.replace(/\D/g, '').length);
  return digitCounts.filter((count) => count >= MIN_LOCAL_NUMBER_DIGIT_COUNT).length > 1;
}

/** Converts `text` to a `tel:` URL. An extension follows a comma, which dialers treat as a pause. */
export function parsePhoneNumber(text: string): ParsedPhoneNumber {
  const normalizedText = normalizePhoneNumber(text);
  if (hasMultipleNumbers(normalizedText)) return { problem: 'multipleNumbers' };

  const [mainText = '', extension] = normalizedText.split(EXTENSION);
  const number = mainText.replace(TRUNK_PREFIX, '$1').replace(SEPARATORS, '');
  const digits = number.replace(/^\+/, '');
  if (/\D/.test(digits)) return { problem: 'invalidCharacters' };
  if (digits.length < MIN_DIGIT_COUNT) return { problem: 'tooShort' };
  if (digits.length > MAX_DIGIT_COUNT) return { problem: 'tooLong' };
  return { dialUrl: extension ? `tel:${number},${extension}` : `tel:${number}` };
}
