import { useFormContext, useWatch } from 'react-hook-form';

import type { VetRecordFormValues } from '@/lib/vet-records/form-values';
import type { OfferSource } from '@/lib/vet-records/reminder-offers';

/** Returns the enclosing form's current values of the fields that prefill a reminder. */
export function useOfferSource(rabbitId: string): OfferSource {
  const { control } = useFormContext<VetRecordFormValues>();
  const [id, date, clinic, medications] = useWatch({
    control,
    name: ['id', 'date', 'clinic', 'medications'],
  });
  return { id, rabbitId, date, clinic, medications };
}
