import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { ReminderOfferButton } from '@/components/vet-records/ReminderOfferButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import type { CalendarDate } from '@/lib/time/calendar';
import { buildFollowUpOffer, type OfferSource } from '@/lib/vet-records/reminder-offers';

interface FollowUpRowProps {
  record: OfferSource;
  followUpAt: CalendarDate;
}

export function FollowUpRow({ record, followUpAt }: FollowUpRowProps): ReactElement {
  const { formatRelativeDate } = useFormatter();
  const now = useNow();
  return (
    <ListRow
      title="Checkup"
      subtitle={formatRelativeDate(followUpAt, now)}
      actions={
        <ReminderOfferButton
          label="Set reminder"
          subject="the checkup"
          buildOffer={(context) => buildFollowUpOffer(record, followUpAt, context)}
        />
      }
    />
  );
}
