import type { ReactElement } from 'react';

import { AccountSection } from '@/components/account/AccountSection';
import { CreateOrJoinSections } from '@/components/household/CreateOrJoinSections';
import { Illustration } from '@/components/illustrations/Illustration';
import { SyncProblemBanner } from '@/components/sync/SyncProblemBanner';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useAccount } from '@/hooks/useAccount';

export function OnboardingScreen({ navigation, route }: ScreenProps<'Onboarding'>): ReactElement {
  const { displayName } = useAccount();
  const header = (
    <TabHeader
      title="Welcome"
      caption={`Hello, ${displayName}`}
      accessory={<Illustration name="household" width={104} />}
    >
      <Text variant="bodySmall" color="onSurfaceVariant">
        A household holds your rabbits and the people who care for them.
      </Text>
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <SyncProblemBanner />
      <CreateOrJoinSections inviteCode={route.params?.inviteCode} />
      <AccountSection />
      <ListRow
        hasDivider={false}
        icon="medkit"
        iconColor="error"
        title="Rabbit unwell? See urgent signs"
        onPress={() => navigation.navigate('Urgent')}
      />
    </Screen>
  );
}
