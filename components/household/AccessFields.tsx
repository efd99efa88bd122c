import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FormChipGroup, FormDateField } from '@/components/ui/FormFields';
import { Section } from '@/components/ui/Section';
import { ROLE_DETAILS, ROLES } from '@/constants/roles';
import { useToday } from '@/hooks/useToday';
import type { AccessFormValues } from '@/lib/household/member-access';

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_DETAILS[role].label }));

export function AccessFields(): ReactElement {
  const { control } = useFormContext<AccessFormValues>();
  const role = useWatch({ control, name: 'role' });
  const today = useToday();
  return (
    <Section isPadded color="household" icon="key" title="Access">
      <FormChipGroup
        control={control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_DETAILS[role].description}
      />
      {role !== 'owner' && (
        <FormDateField
          isOptional
          control={control}
          name="lastDate"
          label="Last day of access"
          placeholder="No end date"
          hint="For a sitter. They leave the household at the end of that day."
          minDate={today}
        />
      )}
    </Section>
  );
}
