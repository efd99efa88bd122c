import { orderBy } from 'es-toolkit';

import type { Medication, VetRecord } from '@/lib/api/types';
import { normalizeSearchText } from '@/lib/format/search';
import type { CalendarDate } from '@/lib/time/calendar';

export type CurrentMedication = Medication & {
  /** The date of the visit that prescribed the medication. */
  startDate: CalendarDate;
  vetRecordId: string;
};

function isSupersededBy(medication: CurrentMedication, other: CurrentMedication): boolean {
  return (
    other.startDate > medication.startDate &&
    normalizeSearchText(other.name) === normalizeSearchText(medication.name)
  );
}

/**
 * Lists the medications in one rabbit's `vetRecords` that are current on `date`, newest first.
 * `until` is inclusive, and a medication without it stays current. Of two current prescriptions
 * with the same name, only the later visit's is listed.
 */
export function listCurrentMedications(
  vetRecords: readonly VetRecord[],
  date: CalendarDate,
): CurrentMedication[] {
  const medications = orderBy(vetRecords, ['date'], ['desc'])
    .flatMap((record) =>
      record.medications.map((medication) => ({
        ...medication,
        startDate: record.date,
        vetRecordId: record.id,
      })),
    )
    .filter(({ startDate, until }) => startDate <= date && (!until || until >= date));
  return medications.filter(
    (medication) => !medications.some((other) => isSupersededBy(medication, other)),
  );
}
