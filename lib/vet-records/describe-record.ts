import type { Medication, Rabbit, VetRecord } from '@/lib/api/types';
import type { DateStyle, Formatter } from '@/lib/format/formatter';
import { joinDetails } from '@/lib/format/text';

export function buildScreenTitle(rabbit: Rabbit | undefined): string {
  return rabbit ? `Vet record for ${rabbit.name}` : 'Vet record';
}

export function getVetRecordTitle({ reason, diagnoses, procedures }: VetRecord): string {
  return reason ?? diagnoses[0] ?? procedures[0] ?? 'Vet visit';
}

/** Returns "0.5 ml · Twice daily · until Jan 16, 2027". */
export function describeDirections(
  { dose, frequency, until }: Medication,
  formatter: Formatter,
  dateStyle?: DateStyle,
): string {
  return joinDetails([dose, frequency, until && `until ${formatter.formatDate(until, dateStyle)}`]);
}
