import { omit } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { SectionBody } from '@/components/ui/Section';
import { Suggestions } from '@/components/ui/Suggestions';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { Medication } from '@/lib/api/types';
import type { VetRecordFormValues } from '@/lib/vet-records/form-values';

interface MedicationFieldsProps {
  index: number;
  medication: Medication;
  suggestions: readonly string[];
  autoFocus: boolean;
  onChange: (medication: Medication) => void;
  onRemove: () => void;
  onDone: () => void;
}

export function MedicationFields({
  index,
  medication,
  suggestions,
  autoFocus,
  onChange,
  onRemove,
  onDone,
}: MedicationFieldsProps): ReactElement {
  const { errors } = useFormState<VetRecordFormValues>();
  const fieldErrors = errors.medications?.[index];

  function bindField(name: 'name' | 'dose' | 'frequency'): Omit<TextFieldProps, 'label'> {
    return {
      value: medication[name],
      error: fieldErrors?.[name]?.message,
      autoCorrect: false,
      onChange: (text) => onChange({ ...medication, [name]: text }),
    };
  }

  return (
    <SectionBody isBelowHeader>
      <TextField label="Medicine" autoFocus={autoFocus} {...bindField('name')} />
      <Suggestions
        candidates={suggestions}
        query={medication.name}
        onSelect={(name) => onChange({ ...medication, name })}
      />
      <TextField
        label="Dose"
        placeholder="Exactly as the vet wrote it"
        autoCapitalize="none"
        {...bindField('dose')}
      />
      <TextField label="How often" placeholder="As on the label" {...bindField('frequency')} />
      <DateField
        label="Last day"
        placeholder="No end date"
        value={medication.until ?? null}
        error={fieldErrors?.until?.message}
        onChange={(until) => onChange({ ...medication, until })}
        onClear={() => onChange(omit(medication, ['until']))}
      />
      <View style={styles.actions}>
        <Button
          isDestructive
          variant="text"
          label="Remove"
          aria-label="Remove medication"
          onPress={onRemove}
        />
        <Button isCompact variant="outlined" label="Done" onPress={onDone} />
      </View>
    </SectionBody>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
