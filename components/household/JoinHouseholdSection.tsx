import { type ReactElement, use } from 'react';
import { useForm } from 'react-hook-form';

import { InlineForm } from '@/components/household/InlineForm';
import { FormTextField } from '@/components/ui/FormFields';
import { Section } from '@/components/ui/Section';
import { useOpenHousehold } from '@/hooks/household/useOpenHousehold';
import { HouseholdContext } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import { hasErrorCode } from '@/lib/api/api-error';
import type { HouseholdSummary } from '@/lib/api/types';
import { parseInviteCode } from '@/lib/household/invite-code';

export function JoinHouseholdSection({ initialCode = '' }: { initialCode?: string }): ReactElement {
  const { apiClient } = useServices();
  const currentHousehold = use(HouseholdContext);
  const openHousehold = useOpenHousehold();
  const form = useForm({ values: { code: initialCode } });

  async function redeemInvite(input: string): Promise<HouseholdSummary | null> {
    const code = parseInviteCode(input);
    if (code === null) return null;
    return apiClient.joinHousehold(code).catch((error: unknown) => {
      if (hasErrorCode(error, 'invite_not_valid')) return null;
      throw error;
    });
  }

  async function joinHousehold({ code }: { code: string }): Promise<boolean> {
    const household = await redeemInvite(code);
    if (!household) {
      form.setError('code', { message: 'Invite code not valid' });
      return false;
    }
    if (household.id === currentHousehold?.id) {
      form.setError('code', {
        message: `You’re already in ${household.name}. The code still works for someone else.`,
      });
      return false;
    }
    await openHousehold(household.id);
    return true;
  }

  return (
    <Section isPadded color="household" icon="people" title="Join with an invite">
      <InlineForm
        form={form}
        onSubmit={joinHousehold}
        submitLabel="Join household"
        renderField={(submitForm) => (
          <FormTextField
            control={form.control}
            name="code"
            label="Invite code"
            placeholder="ABCD-2345"
            hint="An owner can make one on their Household tab."
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
        )}
      />
    </Section>
  );
}
