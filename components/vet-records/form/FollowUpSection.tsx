import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { FormDateField } from '@/components/ui/FormFields';
import { SectionBody } from '@/components/ui/Section';
import { FollowUpRow } from '@/components/vet-records/FollowUpRow';
import { VET_SECTIONS } from '@/components/vet-records/sections';
import { useFormatter } from '@/hooks/useFormatter';
import { useOfferSource } from '@/hooks/vet-records/useOfferSource';
import { addDays } from '@/lib/time/calendar';
import type { VetRecordFormValues } from '@/lib/vet-records/form-values';

const COMMON_INTERVALS = [
  { label: '3 days', dayCount: 3 },
  { label: '1 week', dayCount: 7 },
  { label: '2 weeks', dayCount: 14 },
  { label: '4 weeks', dayCount: 28 },
];

export function FollowUpSection({ rabbitId }: { rabbitId: string }): ReactElement {
  const { control, setValue } = useFormContext<VetRecordFormValues>();
  const { errors } = useFormState({ control });
  const { formatDate } = useFormatter();
  const followUpAt = useWatch({ control, name: 'followUpAt' });
  const record = useOfferSource(rabbitId);

  return (
    <CollapsibleSection
      {...VET_SECTIONS.followUp}
      summary={followUpAt ? formatDate(followUpAt) : undefined}
      hasError={Boolean(errors.followUpAt)}
    >
      <SectionBody isBelowHeader>
        <FormDateField
          isOptional
          control={control}
          name="followUpAt"
          label="Follow-up date"
          placeholder="None"
          minDate={record.date}
        />
        <ChipGroup
          label="After the visit"
          options={COMMON_INTERVALS.map(({ label, dayCount }) => ({
            label,
            value: addDays(record.date, dayCount),
          }))}
          value={followUpAt}
          onChange={(date) =>
            setValue('followUpAt', date, { shouldDirty: true, shouldValidate: true })
          }
        />
      </SectionBody>
      {followUpAt !== null && <FollowUpRow record={record} followUpAt={followUpAt} />}
    </CollapsibleSection>
  );
}
