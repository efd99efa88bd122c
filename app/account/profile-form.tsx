import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { LIMITS } from '@/lib/api/generated/limits';
import { buildRequiredTextSchema } from '@/lib/validation/text-schemas';

const schema = object({
  displayName: buildRequiredTextSchema(LIMITS.Account.displayName.maxLength, 'Enter your name.'),
});

export function ProfileFormScreen(): ReactElement {
  const { syncEngine } = useServices();
  const { displayName } = useAccount();
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { displayName } });
  return (
    <FormScreen title="Your name" form={form} onSubmit={syncEngine.updateAccount}>
      <Section isPadded color="water">
        <FormTextField
          control={form.control}
          name="displayName"
          label="Name"
          hint="Other members see this beside what you log."
          autoCapitalize="words"
          autoComplete="name"
        />
      </Section>
    </FormScreen>
  );
}
