import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { RecordLoader } from '@/components/navigation/RecordLoader';
import { DeleteRecordButton } from '@/components/records/DeleteRecordButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { VetContactFields } from '@/components/vet-contacts/VetContactFields';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useToast } from '@/hooks/ui/useToast';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { VetContact } from '@/lib/api/types';
import { generateId } from '@/lib/ids';
import { convertEmptyToNull } from '@/lib/validation/text-schemas';
import {
  toVetContactFormValues,
  vetContactFormSchema,
  type VetContactFormValues,
} from '@/lib/vet-contacts/vet-contact-form';

export function VetContactFormScreen({ route }: ScreenProps<'VetContactForm'>): ReactElement {
  const { vetContactId, kind } = route.params ?? {};
  return (
    <RecordLoader collection="vetContacts" recordId={vetContactId} title="Edit vet">
      {(contact) => <VetContactForm contact={contact} defaultKind={kind} />}
    </RecordLoader>
  );
}

interface VetContactFormProps {
  contact?: VetContact;
  defaultKind?: VetContact['kind'];
}

function VetContactForm({ contact, defaultKind }: VetContactFormProps): ReactElement {
  const showToast = useToast();
  const { createRecord, updateRecord } = useRecordWriter();
  const form = useForm<VetContactFormValues>({
    resolver: yupResolver(vetContactFormSchema),
    defaultValues: toVetContactFormValues(contact, defaultKind),
  });

  async function saveContact(values: VetContactFormValues): Promise<void> {
    const fields = {
      ...values,
      address: convertEmptyToNull(values.address),
      notes: convertEmptyToNull(values.notes),
    };
    if (contact) await updateRecord('vetContacts', contact, fields);
    else await createRecord('vetContacts', { ...fields, id: generateId() });
    showToast({ message: `${values.name} saved` });
  }

  return (
    <FormScreen form={form} title={contact ? 'Edit vet' : 'New vet'} onSubmit={saveContact}>
      <VetContactFields control={form.control} />
      {contact && (
        <DeleteRecordButton
          collection="vetContacts"
          record={contact}
          recordLabel="vet contact"
          onDeleted={() => form.reset()}
        />
      )}
    </FormScreen>
  );
}
