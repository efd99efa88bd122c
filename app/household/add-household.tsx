import type { ReactElement } from 'react';

import { CreateOrJoinSections } from '@/components/household/CreateOrJoinSections';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ScreenProps } from '@/hooks/navigation/routes';

export function AddHouseholdScreen({ route }: ScreenProps<'AddHousehold'>): ReactElement {
  return (
    <Screen header={<StackHeader title="Add a household" />}>
      <CreateOrJoinSections inviteCode={route.params?.inviteCode} />
    </Screen>
  );
}
