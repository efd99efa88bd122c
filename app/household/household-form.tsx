import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { type InferType, object, string } from 'yup';

import { TimeZoneSection } from '@/components/household/TimeZoneSection';
import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import { useOnlineChange } from '@/hooks/household/useOnlineChange';
import { useToast } from '@/hooks/ui/useToast';
import { useHousehold } from '@/hooks/useHousehold';
import { householdNameSchema } from '@/lib/household/household-name';

const schema = object({ name: householdNameSchema, timeZone: string().required() });

export function HouseholdFormScreen(): ReactElement {
  const { id, name, timeZone } = useHousehold();
  const sendChange = useOnlineChange();
  const showToast = useToast();
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { name, timeZone } });
  const { field: timeZoneField } = useController({ control: form.control, name: 'timeZone' });

  async function updateHousehold(changes: InferType<typeof schema>): Promise<void> {
    await sendChange((apiClient) => apiClient.updateHousehold(id, changes));
    showToast({ message: 'Household updated' });
  }

  return (
    <FormScreen title="Edit household" form={form} onSubmit={updateHousehold}>
      <Section isPadded color="household">
        <FormTextField
          control={form.control}
          name="name"
          label="Household name"
          autoCapitalize="words"
        />
      </Section>
      <TimeZoneSection value={timeZoneField.value} onChange={timeZoneField.onChange} />
    </FormScreen>
  );
}
