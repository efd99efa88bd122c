import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { AttachmentsSection } from '@/components/vet-records/AttachmentsSection';
import { FollowUpRow } from '@/components/vet-records/FollowUpRow';
import { MedicationRow } from '@/components/vet-records/MedicationRow';
import { VET_SECTIONS } from '@/components/vet-records/sections';
import { VisitSummary } from '@/components/vet-records/VisitSummary';
import { VitalRow } from '@/components/vet-records/VitalRow';
import type { VetRecord } from '@/lib/api/types';
import type { LocalRecord } from '@/lib/sync/types';
import { listRecordedVitals } from '@/lib/vet-records/vitals';

/** Shows the sections of `record` that have content. */
export function VetRecordDetails({ record }: { record: LocalRecord<VetRecord> }): ReactElement {
  return (
    <>
      <VisitSummary record={record} />
      <RowSection name="diagnoses">
        {record.diagnoses.map((diagnosis, index) => (
          <ListRow key={index} title={diagnosis} />
        ))}
      </RowSection>
      <RowSection name="procedures">
        {record.procedures.map((procedure, index) => (
          <ListRow key={index} title={procedure} />
        ))}
      </RowSection>
      <RowSection name="medications">
        {record.medications.map((medication, index) => (
          <MedicationRow key={index} record={record} medication={medication} />
        ))}
      </RowSection>
      <RowSection name="vitals">
        {listRecordedVitals(record.vitals).map((vital) => (
          <VitalRow key={vital.name} {...vital} />
        ))}
      </RowSection>
      {record.followUpAt !== null && (
        <Section {...VET_SECTIONS.followUp}>
          <FollowUpRow record={record} followUpAt={record.followUpAt} />
        </Section>
      )}
      {record.notes !== null && (
        <Section isPadded {...VET_SECTIONS.notes}>
          <Text selectable>{record.notes}</Text>
        </Section>
      )}
      <AttachmentsSection record={record} />
    </>
  );
}

interface RowSectionProps {
  name: keyof typeof VET_SECTIONS;
  children: ReactElement[];
}

function RowSection({ name, children }: RowSectionProps): ReactElement | null {
  return children.length > 0 ? <Section {...VET_SECTIONS[name]}>{children}</Section> : null;
}
