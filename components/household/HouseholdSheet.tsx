import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionSheet, type ActionSheetOption } from '@/components/ui/ActionSheet';
import { ROLE_DETAILS } from '@/constants/roles';
import { useAccount } from '@/hooks/useAccount';
import { useHousehold } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';

export function HouseholdSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { session } = useServices();
  const navigation = useNavigation();
  const currentHousehold = useHousehold();
  const householdOptions = useAccount().households.map(({ id, name, role }): ActionSheetOption => ({
    label: name,
    description: ROLE_DETAILS[role].label,
    icon: 'home',
    isSelected: id === currentHousehold.id,
    onPress: () => session.selectHousehold(id),
  }));
  const addOption: ActionSheetOption = {
    label: 'Create or join another',
    icon: 'add',
    onPress: () => navigation.navigate('AddHousehold'),
  };
  return (
    <ActionSheet
      title="Your households"
      options={[...householdOptions, addOption]}
      onClose={onClose}
    />
  );
}
