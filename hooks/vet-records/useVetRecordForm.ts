import { yupResolver } from '@hookform/resolvers/yup';
import { cloneDeep } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useErrorToast } from '@/hooks/ui/useToast';
import { useUnits } from '@/hooks/units/useUnits';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToday } from '@/hooks/useToday';
import { useVetRecordDraft } from '@/hooks/vet-records/useVetRecordDraft';
import type { VetRecord } from '@/lib/api/types';
import { buildDraft, type VetRecordDraft } from '@/lib/vet-records/draft';
import { vetRecordFormSchema } from '@/lib/vet-records/form-schema';
import {
  toVetRecordFields,
  toVetRecordFormValues,
  type VetRecordFormValues,
} from '@/lib/vet-records/form-values';

export interface VetRecordFormOptions {
  rabbitId: string;
  record: VetRecord | undefined;
  /** Read on the first render only. */
  initialDraft: VetRecordDraft | null;
}

interface VetRecordFormState {
  form: UseFormReturn<VetRecordFormValues>;
  isRestored: boolean;
  saveRecord(values: VetRecordFormValues): Promise<void>;
  discardDraft(): Promise<void>;
}

/** The form's state, which is stored as a draft on every change until it is saved or discarded. */
export function useVetRecordForm({
  rabbitId,
  record,
  initialDraft,
}: VetRecordFormOptions): VetRecordFormState {
  const today = useToday();
  const units = useUnits();
  const showError = useErrorToast();
  const { createRecord, updateRecord } = useRecordWriter();
  const { data: vetRecords } = useRecords('vetRecords');
  const subject = { rabbitId, vetRecordId: record?.id };
  const { writeDraft } = useVetRecordDraft(subject);
  const isClosedRef = useRef(false);
  const [defaultValues] = useState(() => toVetRecordFormValues(record, today, units));
  const [restoredValues] = useState(() =>
    initialDraft ? { ...defaultValues, ...initialDraft } : undefined,
  );
  const form = useForm<VetRecordFormValues>({
    resolver: yupResolver(vetRecordFormSchema),
    defaultValues,
    values: restoredValues,
    // Keeps a restored form dirty, so that closing it asks first.
    resetOptions: { keepDefaultValues: true },
  });

  const persistDraft = useEffectEvent(() => {
    if (isClosedRef.current) return;
    writeDraft(buildDraft(cloneDeep(form.getValues()), defaultValues, subject)).catch(showError);
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => persistDraft() }),
    [form],
  );

  async function discardDraft(): Promise<void> {
    isClosedRef.current = true;
    await writeDraft(null).catch(showError);
  }

  async function saveRecord(values: VetRecordFormValues): Promise<void> {
    const fields = toVetRecordFields(values);
    // The draft of a new record outlives its save if the app is terminated between the two writes.
    const savedRecord = record ?? vetRecords?.find(({ id }) => id === values.id);
    if (savedRecord) await updateRecord('vetRecords', savedRecord, fields);
    else await createRecord('vetRecords', { id: values.id, rabbitId, ...fields });
    await discardDraft();
  }

  return { form, isRestored: restoredValues !== undefined, saveRecord, discardDraft };
}
