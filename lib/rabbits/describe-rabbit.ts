import type { Rabbit } from '@/lib/api/types';
import { formatAge } from '@/lib/format/duration';
import { formatCount, joinDetails } from '@/lib/format/text';
import type { CalendarDate } from '@/lib/time/calendar';

export const SEX_LABELS: Record<Rabbit['sex'], string> = {
  female: 'Female',
  male: 'Male',
  unknown: 'Unknown',
};

/** Returns "Holland Lop · 3 years", leaving out what is not known. */
export function describeBreedAndAge({ breed, birthDate }: Rabbit, today: CalendarDate): string {
  return joinDetails([breed, birthDate && formatAge(birthDate, today)]);
}

/** Returns "Holland Lop · Female · 3 years", leaving out what is not known. */
export function describeRabbit({ breed, sex, birthDate }: Rabbit, today: CalendarDate): string {
  return joinDetails([
    breed,
    sex !== 'unknown' && SEX_LABELS[sex],
    birthDate && formatAge(birthDate, today),
  ]);
}

/** Returns "Clover" for one rabbit and "2 rabbits" for several. */
export function describeRabbitSelection(
  rabbits: readonly Rabbit[],
  rabbitIds: readonly string[],
): string {
  const onlyRabbit = rabbitIds.length === 1 && rabbits.find(({ id }) => id === rabbitIds[0]);
  return onlyRabbit ? onlyRabbit.name : formatCount(rabbitIds.length, 'rabbit');
}
