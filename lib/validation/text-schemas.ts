import { string, type StringSchema } from 'yup';

import { countCodePoints } from '@/lib/format/text';

// PostgreSQL stores neither NUL nor an unpaired surrogate, which can arrive in pasted text.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Trimmed text that may be empty. Pass the result through `convertEmptyToNull` to store it. */
export function buildOptionalTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .transform((text: string) => text.replace(UNSTORABLE_CHARACTERS, '').trim())
    .defined()
    .test(
      'maxLength',
      `Use ${maxLength} characters or fewer.`,
      (text) => countCodePoints(text) <= maxLength,
    );
}

export function buildRequiredTextSchema(
  maxLength: number,
  requiredMessage: string,
): StringSchema<string> {
  return buildOptionalTextSchema(maxLength).required(requiredMessage);
}

export function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}
