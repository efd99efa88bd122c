import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { FieldMessage } from '@/components/ui/FieldMessage';
import { Section, SectionBody } from '@/components/ui/Section';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { VET_SECTIONS } from '@/components/vet-records/sections';
import type { VetRecordFormValues } from '@/lib/vet-records/form-values';

interface ListSectionProps {
  name: 'diagnoses' | 'procedures' | 'medications';
  addLabel: string;
  onAdd: () => void;
  children: ReactNode;
}

/** The section of a list field. Pressing its header appends a row. */
export function ListSection({ name, addLabel, onAdd, children }: ListSectionProps): ReactElement {
  const { errors } = useFormState<VetRecordFormValues>();
  const listError = errors[name]?.message ?? errors[name]?.root?.message;
  return (
    <Section color={VET_SECTIONS[name].color}>
      <Touchable aria-label={addLabel} onPress={onAdd}>
        <SectionHeader {...VET_SECTIONS[name]} trailingIcon="add" />
      </Touchable>
      {listError !== undefined && (
        <SectionBody isBelowHeader>
          <FieldMessage error={listError} />
        </SectionBody>
      )}
      {children}
    </Section>
  );
}
