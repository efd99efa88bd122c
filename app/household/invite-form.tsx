import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { string } from 'yup';

import { AccessFields } from '@/components/household/AccessFields';
import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import { useOnlineChange } from '@/hooks/household/useOnlineChange';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useToast } from '@/hooks/ui/useToast';
import { useHousehold } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useToday';
import type { Invite } from '@/lib/api/types';
import {
  type AccessFormValues,
  buildAccessSchema,
  toMemberAccess,
} from '@/lib/household/member-access';

interface InviteFormValues extends AccessFormValues {
  email: string;
}

// yup's `email()` accepts a domain without a dot, which the server refuses.
const emailSchema = string()
  .trim()
  .defined()
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/, {
    excludeEmptyString: true,
    message: 'Enter an address like sam@example.com.',
  });

export function InviteFormScreen({ navigation }: ScreenProps<'InviteForm'>): ReactElement {
  const household = useHousehold();
  const sendChange = useOnlineChange();
  const showToast = useToast();
  const inviteRef = useRef<Invite>(null);
  const form = useForm<InviteFormValues>({
    resolver: yupResolver(buildAccessSchema(useToday()).shape({ email: emailSchema })),
    defaultValues: { role: 'caregiver', lastDate: null, email: '' },
  });

  async function createInvite({ email, ...access }: InviteFormValues): Promise<void> {
    const fields = { ...toMemberAccess(access, household.timeZone), email: email || undefined };
    inviteRef.current = await sendChange((apiClient) =>
      apiClient.createInvite(household.id, fields),
    );
    if (email) showToast({ message: `Emailing the invite to ${email}` });
  }

  function showInvite(): void {
    if (inviteRef.current) navigation.replace('Invite', { invite: inviteRef.current });
  }

  return (
    <FormScreen
      title="Invite someone"
      submitLabel="Create"
      form={form}
      onSubmit={createInvite}
      onSaved={showInvite}
    >
      <AccessFields />
      <Section isPadded color="household" icon="mail" title="Send by email">
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          placeholder="Optional"
          hint="You also get a code to share yourself."
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Section>
    </FormScreen>
  );
}
