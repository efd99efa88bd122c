import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { ListRow } from '@/components/ui/ListRow';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useToast } from '@/hooks/ui/useToast';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

function VerificationBanner(): ReactElement {
  const { apiClient } = useServices();
  const showToast = useToast();
  const { runAction: resendMail } = useAsyncAction(async () => {
    await apiClient.requestVerificationMail();
    showToast({ message: 'Check your inbox for the link' });
  });
  return (
    <Banner
      tone="warning"
      icon="mail-unread"
      message="Confirm your email to get missed-dose and urgent emails."
      action={{ label: 'Resend link', onPress: resendMail }}
    />
  );
}

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const { displayName, email, emailVerified } = useAccount();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  return (
    <CollapsibleSection
      color="water"
      icon="person"
      title="Account"
      summary={emailVerified ? undefined : 'Email not confirmed'}
    >
      {!emailVerified && <VerificationBanner />}
      <ListRow
        icon="create-outline"
        title={displayName}
        subtitle={email}
        onPress={() => navigation.navigate('ProfileForm')}
      />
      <ListRow
        icon="cloud-outline"
        title="Sync status"
        onPress={() => navigation.navigate('SyncStatus')}
      />
      <ListRow icon="log-out-outline" title="Sign out" trailing={null} onPress={signOut} />
      <ListRow
        icon="trash-outline"
        iconColor="error"
        titleColor="error"
        title="Delete account"
        trailing={null}
        onPress={deleteAccount}
      />
    </CollapsibleSection>
  );
}
