import { boolean, mixed, object, type ObjectSchema, string } from 'yup';

import { LIMITS } from '@/lib/api/generated/limits';
import type { Rabbit } from '@/lib/api/types';
import type { CalendarDate } from '@/lib/time/calendar';
import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  convertEmptyToNull,
} from '@/lib/validation/text-schemas';

type OptionalTextName = 'breed' | 'color' | 'microchip' | 'notes';

export type RabbitFormValues = Pick<
  Rabbit,
  'name' | 'sex' | 'birthDate' | 'neutered' | 'photoKey'
> &
  Record<OptionalTextName, string>;

export function buildRabbitFormSchema(today: CalendarDate): ObjectSchema<RabbitFormValues> {
  const limits = LIMITS.RabbitCreate;
  return object({
    name: buildRequiredTextSchema(limits.name.maxLength, 'Enter your rabbit’s name.'),
    sex: mixed<Rabbit['sex']>().required(),
    birthDate: string()
      .defined()
      .nullable()
      .test(
        'notFuture',
        'Choose today or an earlier date.',
        (date) => date === null || date <= today,
      ),
    neutered: boolean().required(),
    photoKey: string().defined().nullable(),
    breed: buildOptionalTextSchema(limits.breed.maxLength),
    color: buildOptionalTextSchema(limits.color.maxLength),
    microchip: buildOptionalTextSchema(limits.microchip.maxLength),
    notes: buildOptionalTextSchema(limits.notes.maxLength),
  });
}

export function toRabbitFormValues(rabbit?: Rabbit): RabbitFormValues {
  return {
    name: rabbit?.name ?? '',
    sex: rabbit?.sex ?? 'unknown',
    birthDate: rabbit?.birthDate ?? null,
    neutered: rabbit?.neutered ?? false,
    photoKey: rabbit?.photoKey ?? null,
    breed: rabbit?.breed ?? '',
    color: rabbit?.color ?? '',
    microchip: rabbit?.microchip ?? '',
    notes: rabbit?.notes ?? '',
  };
}

export function toRabbitFields(values: RabbitFormValues): Pick<Rabbit, keyof RabbitFormValues> {
  return {
    ...values,
    breed: convertEmptyToNull(values.breed),
    color: convertEmptyToNull(values.color),
    microchip: convertEmptyToNull(values.microchip),
    notes: convertEmptyToNull(values.notes),
  };
}
