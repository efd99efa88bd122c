import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { ListSection } from '@/components/vet-records/form/ListSection';
import { MedicationFields } from '@/components/vet-records/form/MedicationFields';
import { MedicationRow } from '@/components/vet-records/MedicationRow';
import { useToast } from '@/hooks/ui/useToast';
import { useRecords } from '@/hooks/useRecords';
import { useOfferSource } from '@/hooks/vet-records/useOfferSource';
import type { Medication } from '@/lib/api/types';
import {
  createMedication,
  isBlankMedication,
  type VetRecordFormValues,
} from '@/lib/vet-records/form-values';

interface MedicationsSectionProps {
  rabbitId: string;
  suggestions: readonly string[];
}

export function MedicationsSection({
  rabbitId,
  suggestions,
}: MedicationsSectionProps): ReactElement {
  const { control, getValues, trigger } = useFormContext<VetRecordFormValues>();
  const {
    field,
    formState: { errors },
  } = useController({ control, name: 'medications' });
  const { value: medications, onChange } = field;
  const record = useOfferSource(rabbitId);
  const { data: reminders } = useRecords('reminders');
  const showToast = useToast();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function addMedication(): void {
    const filledMedications = medications.filter((medication) => !isBlankMedication(medication));
    onChange([...filledMedications, createMedication()]);
    setEditedIndex(filledMedications.length);
  }

  function updateMedication(index: number, updated: Medication): void {
    onChange(medications.map((other, otherIndex) => (otherIndex === index ? updated : other)));
    setEditedIndex(index);
  }

  function removeMedication(medication: Medication): void {
    onChange(medications.filter((other) => other !== medication));
    setEditedIndex(null);
    if (isBlankMedication(medication)) return;
    const hasReminder = reminders?.some(({ medicationId }) => medicationId === medication.id);
    const restoreMedication = (): void => onChange([...getValues('medications'), medication]);
    showToast({
      message: hasReminder ? 'Medication removed. Its reminder is still on.' : 'Medication removed',
      actions: [{ label: 'Undo', onPress: restoreMedication }],
    });
  }

  function finishEditing(medication: Medication): void {
    if (isBlankMedication(medication)) removeMedication(medication);
    setEditedIndex(null);
    void trigger('medications');
  }

  return (
    <ListSection name="medications" addLabel="Add medication" onAdd={addMedication}>
      {medications.map((medication, index) =>
        index === editedIndex || !medication.name || errors.medications?.[index] ? (
          <MedicationFields
            key={index}
            index={index}
            medication={medication}
            suggestions={suggestions}
            autoFocus={index === editedIndex && !medication.name}
            onChange={(updated) => updateMedication(index, updated)}
            onRemove={() => removeMedication(medication)}
            onDone={() => finishEditing(medication)}
          />
        ) : (
          <MedicationRow
            key={index}
            record={record}
            medication={medication}
            onPress={() => setEditedIndex(index)}
          />
        ),
      )}
    </ListSection>
  );
}
