import { uniq } from 'es-toolkit';
import { DateTime } from 'luxon';

import type { CalendarDate } from '@/lib/time/calendar';

const NUMERIC_DATE_PATTERN = /\b(\d{4}|\d{1,2})([./-])\d{1,2}\2(\d{4}|\d{1,2})\b/g;
const NAMED_MONTH_DATE_PATTERN =
  /\b(\d{1,2}(st|nd|rd|th)?[ -][a-z]{3,9}\.?|[a-z]{3,9}\.? \d{1,2}(st|nd|rd|th)?),?[ -]\d{4}\b/gi;

// Luxon's "yy" reads two-digit and four-digit years.
const DATE_FORMATS = [
  'yyyy M d',
  'd M yy',
  'M d yy',
  'd MMM yyyy',
  'd MMMM yyyy',
  'MMM d yyyy',
  'MMMM d yyyy',
];

function listInterpretations(dateText: string): CalendarDate[] {
  const tokens = dateText
    .replace(/(\d)(st|nd|rd|th)/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[ ,./-]+/g, ' ');
  return DATE_FORMATS.flatMap(
    (format) =>
      DateTime.fromFormat(tokens, format, { locale: 'en-US', zone: 'utc' }).toISODate() ?? [],
  );
}

/** Lists every date that `text` can mean, earliest first. "09/01/2027" yields two. */
export function listPossibleDates(text: string): CalendarDate[] {
  const dateTexts = [NUMERIC_DATE_PATTERN, NAMED_MONTH_DATE_PATTERN].flatMap(
    (pattern) => text.match(pattern) ?? [],
  );
  return uniq(dateTexts.flatMap(listInterpretations)).sort();
}
