import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { ReminderOfferButton } from '@/components/vet-records/ReminderOfferButton';
import { useFormatter } from '@/hooks/useFormatter';
import type { Medication } from '@/lib/api/types';
import { describeDirections } from '@/lib/vet-records/describe-record';
import { buildCourseOffer, type OfferSource } from '@/lib/vet-records/reminder-offers';

interface MedicationRowProps {
  record: OfferSource;
  medication: Medication;
  onPress?: () => void;
}

export function MedicationRow({ record, medication, onPress }: MedicationRowProps): ReactElement {
  const formatter = useFormatter();
  const endsInVisitYear = medication.until?.slice(0, 4) === record.date.slice(0, 4);
  const dateStyle = endsInVisitYear ? 'dayMonth' : 'dayMonthYear';
  return (
    <ListRow
      title={medication.name}
      subtitle={describeDirections(medication, formatter, dateStyle) || 'No dose recorded'}
      onPress={onPress}
      actions={
        <ReminderOfferButton
          label="Set reminders"
          subject={medication.name}
          buildOffer={(context) => buildCourseOffer(record, medication, context)}
        />
      }
    />
  );
}
