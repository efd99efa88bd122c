import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AccessFields } from '@/components/household/AccessFields';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useOnlineChange } from '@/hooks/household/useOnlineChange';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useToast } from '@/hooks/ui/useToast';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHousehold } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useToday';
import {
  type AccessFormValues,
  buildAccessSchema,
  toAccessFormValues,
  toMemberAccess,
} from '@/lib/household/member-access';

export function MemberFormScreen({ navigation, route }: ScreenProps<'MemberForm'>): ReactElement {
  const { member } = route.params;
  const { id: householdId, timeZone } = useHousehold();
  const account = useAccount();
  const sendChange = useOnlineChange();
  const confirm = useConfirm();
  const showToast = useToast();
  const form = useForm({
    resolver: yupResolver(buildAccessSchema(useToday())),
    defaultValues: toAccessFormValues(member, timeZone),
  });

  async function updateAccess(values: AccessFormValues): Promise<void> {
    const access = toMemberAccess(values, timeZone);
    await sendChange((apiClient) => apiClient.updateMember(householdId, member.userId, access));
    showToast({ message: 'Access updated' });
  }

  const removeMember = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: `Remove ${member.displayName}?`,
      message: 'They lose access right away. Everything they logged stays.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendChange((apiClient) => apiClient.removeMember(householdId, member.userId));
    showToast({ message: `${member.displayName} was removed` });
    form.reset();
    navigation.goBack();
  });

  return (
    <FormScreen title={member.displayName} form={form} onSubmit={updateAccess}>
      <AccessFields />
      {member.userId !== account.id && (
        <Button
          variant="text"
          isDestructive
          icon="person-remove"
          label="Remove from household"
          onPress={() => removeMember.runAction()}
        />
      )}
    </FormScreen>
  );
}
