import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FormChipGroup, FormTextField } from '@/components/ui/FormFields';
import { listOptions } from '@/components/ui/options';
import { Section } from '@/components/ui/Section';
import type { VetContactFormValues } from '@/lib/vet-contacts/vet-contact-form';
import { VET_KIND_LABELS } from '@/lib/vet-contacts/vet-contacts';

export function VetContactFields({
  control,
}: {
  control: Control<VetContactFormValues>;
}): ReactElement {
  return (
    <Section isPadded color="health">
      <FormChipGroup
        control={control}
        name="kind"
        label="Kind of vet"
        options={listOptions(VET_KIND_LABELS)}
      />
      <FormTextField control={control} name="name" label="Clinic or vet" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="phone"
        label="Phone number"
        keyboardType="phone-pad"
        autoComplete="off"
        hint="Include the area code."
      />
      <FormTextField
        multiline
        control={control}
        name="address"
        label="Address"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label="Notes"
        placeholder="Opening hours, who to ask for"
      />
    </Section>
  );
}
