import { type InferType, object, string } from 'yup';

import { LIMITS } from '@/lib/api/generated/limits';
import type { VetContact } from '@/lib/api/types';
import { countCodePoints } from '@/lib/format/text';
import { buildOptionalTextSchema, buildRequiredTextSchema } from '@/lib/validation/text-schemas';
import {
  normalizePhoneNumber,
  parsePhoneNumber,
  type PhoneNumberProblem,
} from '@/lib/vet-contacts/phone-number';
import { VET_KINDS } from '@/lib/vet-contacts/vet-contacts';

const FIELD_LIMITS = LIMITS.VetContactCreate;

const PHONE_PROBLEM_MESSAGES: Record<PhoneNumberProblem, string> = {
  tooShort: 'This number is too short to call.',
  tooLong: 'This is too long for one phone number.',
  multipleNumbers: 'Enter one number. You can add the other as a second vet.',
  invalidCharacters: 'Write the number in digits. Anything else can go in Notes.',
};

const phoneSchema = buildRequiredTextSchema(FIELD_LIMITS.phone.maxLength, 'Enter a phone number.')
  .transform(normalizePhoneNumber)
  .test('dialable', (phone, { createError }) => {
    const hasLengthError = phone === '' || countCodePoints(phone) > FIELD_LIMITS.phone.maxLength;
    if (hasLengthError) return true;
    const { problem } = parsePhoneNumber(phone);
    return problem ? createError({ message: PHONE_PROBLEM_MESSAGES[problem] }) : true;
  });

export const vetContactFormSchema = object({
  kind: string().oneOf(VET_KINDS).required(),
  name: buildRequiredTextSchema(
    FIELD_LIMITS.name.maxLength,
    'Enter the name of the clinic or vet.',
  ),
  phone: phoneSchema,
  address: buildOptionalTextSchema(FIELD_LIMITS.address.maxLength),
  notes: buildOptionalTextSchema(FIELD_LIMITS.notes.maxLength),
});

export type VetContactFormValues = InferType<typeof vetContactFormSchema>;

export function toVetContactFormValues(
  contact: VetContact | undefined,
  defaultKind: VetContact['kind'] = 'regular',
): VetContactFormValues {
  if (!contact) return { kind: defaultKind, name: '', phone: '', address: '', notes: '' };
  const { kind, name, phone, address, notes } = contact;
  return { kind, name, phone, address: address ?? '', notes: notes ?? '' };
}
