import { memoize } from 'es-toolkit';

// Zero in the Arabic-Indic, Persian, Devanagari and Bengali scripts, which NFKC leaves unchanged.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+) )?(\d)\/([1-9])$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2})([.,' ])(\d{3})((?!\2)[.,]\d+)?$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Lowercases `text` and maps the digits, separators and spaces of any keyboard to ASCII. */
export function normalizeNumericText(text: string): string {
  return (
    text
      // Without the space, NFKC turns "4½" into "41/2".
      .replace(/[¼½¾]/g, ' $&')
      .replace(/[º˚]/g, '°')
      .normalize('NFKC')
      .replace(/[\u0660-\u09ef]/g, toAsciiDigit)
      .replace(/[٫。·]/g, '.')
      .replace(/[٬’]/g, "'")
      .replace(/⁄/g, '/')
      .replace(/[\u200b-\u200f]/g, '')
      .replace(/\s+/g, ' ')
      .replace(/(\d[.,]) (?=\d)/g, '$1')
      .trim()
      .toLowerCase()
  );
}

/** Parses normalized `text` in which "." or "," is the decimal separator, or a fraction. */
export function parseDecimal(text: string): number | null {
  if (DECIMAL_PATTERN.test(text)) return Number(text.replace(',', '.'));
  const fraction = FRACTION_PATTERN.exec(text);
  if (!fraction) return null;
  const [, whole = '0', numerator, denominator] = fraction;
  return Number(whole) + Number(numerator) / Number(denominator);
}

/** Like `parseDecimal`, but a separator before exactly three digits groups thousands. */
export function parseGroupedDecimal(text: string): number | null {
  return parseDecimal(text.replace(GROUPED_PATTERN, '$1$3$4'));
}

// Constructing an Intl formatter is slow on Hermes.
const getNumberFormat = memoize(
  (locale: string) => new Intl.NumberFormat(locale, { maximumFractionDigits: 3 }),
);

export function formatDecimal(value: number, locale: string): string {
  return getNumberFormat(locale).format(value);
}
