import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import { FollowUpSection } from '@/components/vet-records/form/FollowUpSection';
import { MedicationsSection } from '@/components/vet-records/form/MedicationsSection';
import { TextListSection } from '@/components/vet-records/form/TextListSection';
import { VisitSection } from '@/components/vet-records/form/VisitSection';
import { VitalsSection } from '@/components/vet-records/form/VitalsSection';
import { ScanSection } from '@/components/vet-records/scan/ScanSection';
import { VET_SECTIONS } from '@/components/vet-records/sections';
import { useRabbit } from '@/hooks/rabbits/useRabbits';
import { useToast } from '@/hooks/ui/useToast';
import { useRecords } from '@/hooks/useRecords';
import { useVetRecordForm, type VetRecordFormOptions } from '@/hooks/vet-records/useVetRecordForm';
import { buildScreenTitle } from '@/lib/vet-records/describe-record';
import { buildDraftId } from '@/lib/vet-records/draft';
import { buildVetSuggestions } from '@/lib/vet-records/suggestions';

export function VetRecordForm(options: VetRecordFormOptions): ReactElement {
  const { rabbitId, record } = options;
  const navigation = useNavigation();
  const showToast = useToast();
  const rabbit = useRabbit(rabbitId);
  const { data: vetRecords = [] } = useRecords('vetRecords');
  const { data: vetContacts = [] } = useRecords('vetContacts');
  const { form, isRestored, saveRecord, discardDraft } = useVetRecordForm(options);
  const suggestions = buildVetSuggestions(vetRecords, vetContacts);

  // A new record opens in the read view, which repeats its reminder offers.
  function closeForm(): void {
    showToast({ message: 'Vet record saved' });
    if (record) navigation.goBack();
    else
      navigation.dispatch(StackActions.replace('VetRecord', { vetRecordId: form.getValues('id') }));
  }

  return (
    <FormScreen
      form={form}
      title={buildScreenTitle(rabbit)}
      onSubmit={saveRecord}
      onSaved={closeForm}
      onDiscard={discardDraft}
    >
      {isRestored && (
        <Banner tone="primary" icon="create-outline" message="Your unsaved draft is back." />
      )}
      <ScanSection draftId={buildDraftId({ rabbitId, vetRecordId: record?.id })} />
      <VisitSection suggestions={suggestions} />
      <TextListSection name="diagnoses" itemLabel="Diagnosis" suggestions={suggestions.diagnoses} />
      <TextListSection
        name="procedures"
        itemLabel="Procedure"
        suggestions={suggestions.procedures}
      />
      <MedicationsSection rabbitId={rabbitId} suggestions={suggestions.medicines} />
      <VitalsSection />
      <FollowUpSection rabbitId={rabbitId} />
      <Section isPadded color={VET_SECTIONS.notes.color}>
        <FormTextField
          multiline
          control={form.control}
          name="notes"
          label="Notes"
          placeholder="What the vet said, and what to watch for"
        />
      </Section>
    </FormScreen>
  );
}
