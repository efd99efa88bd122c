import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccountSection } from '@/components/account/AccountSection';
import { DisplaySettingsSection } from '@/components/account/DisplaySettingsSection';
import { HouseholdSettingsSection } from '@/components/household/HouseholdSettingsSection';
import { MembersSection } from '@/components/household/MembersSection';
import { OpenInvitesSection } from '@/components/household/OpenInvitesSection';
import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TabHeader } from '@/components/ui/TabHeader';
import { VetContactsSection } from '@/components/vet-contacts/VetContactsSection';
import { useHousehold } from '@/hooks/useHousehold';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';

export function HouseholdScreen(): ReactElement {
  const { syncEngine } = useServices();
  const navigation = useNavigation();
  const { name } = useHousehold();
  const { isOwner } = usePermissions();
  const inviteButton = isOwner && (
    <Button
      isCompact
      icon="person-add"
      label="Invite"
      onPress={() => navigation.navigate('InviteForm')}
    />
  );
  return (
    <Screen
      header={<TabHeader caption={name} title="Household" accessory={inviteButton} />}
      onRefresh={syncEngine.syncAll}
    >
      <MembersSection />
      {isOwner && <OpenInvitesSection />}
      <VetContactsSection />
      <Section
        color="resources"
        icon="document-text"
        title="Care sheet"
        accessory="For a sitter"
        onPress={() => navigation.navigate('CareSheet')}
      />
      <NotificationSettings />
      <DisplaySettingsSection />
      <HouseholdSettingsSection />
      <AccountSection />
    </Screen>
  );
}
