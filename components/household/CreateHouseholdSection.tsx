import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { InlineForm } from '@/components/household/InlineForm';
import { FormTextField } from '@/components/ui/FormFields';
import { Section } from '@/components/ui/Section';
import { useOpenHousehold } from '@/hooks/household/useOpenHousehold';
import { useDeviceLocale } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { householdNameSchema } from '@/lib/household/household-name';
import { generateId } from '@/lib/ids';

const schema = object({ name: householdNameSchema });

export function CreateHouseholdSection(): ReactElement {
  const { apiClient } = useServices();
  const { timeZone } = useDeviceLocale();
  const openHousehold = useOpenHousehold();
  // A retry after a lost response reuses the id, so it creates no second household.
  const [id] = useState(generateId);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { name: '' } });

  async function createHousehold({ name }: { name: string }): Promise<void> {
    await apiClient.createHousehold({ id, name, timeZone });
    await openHousehold(id);
  }

  return (
    <Section isPadded color="rabbits" icon="home" title="Start a household">
      <InlineForm
        form={form}
        onSubmit={createHousehold}
        submitLabel="Create household"
        renderField={(submitForm) => (
          <FormTextField
            control={form.control}
            name="name"
            label="Household name"
            placeholder="The Burrow"
            autoCapitalize="words"
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
        )}
      />
    </Section>
  );
}
