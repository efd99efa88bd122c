import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { HouseholdSheet } from '@/components/household/HouseholdSheet';
import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { ListRow } from '@/components/ui/ListRow';
import { useDeleteHousehold } from '@/hooks/household/useDeleteHousehold';
import { useLeaveHousehold } from '@/hooks/household/useLeaveHousehold';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHousehold } from '@/hooks/useHousehold';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';
import { formatTimeZone } from '@/lib/household/time-zones';

function ExportRow(): ReactElement {
  const { apiClient, sharing, syncEngine } = useServices();
  const { id, name } = useHousehold();
  const { runAction: exportHousehold, isRunning } = useAsyncAction(async () => {
    await syncEngine.syncHousehold(id);
    await sharing.shareZip(`${name} export`, {
      url: `${apiClient.baseUrl}/households/${id}/export`,
      headers: apiClient.getAuthorizationHeaders(),
    });
  });
  return (
    <ListRow
      icon="download-outline"
      title="Export everything"
      subtitle={isRunning ? 'Preparing your export…' : 'A ZIP of spreadsheets, data and photos'}
      onPress={isRunning ? undefined : exportHousehold}
    />
  );
}

export function HouseholdSettingsSection(): ReactElement {
  const navigation = useNavigation();
  const { name, timeZone } = useHousehold();
  const { isOwner } = usePermissions();
  const leaveHousehold = useLeaveHousehold();
  const deleteHousehold = useDeleteHousehold();
  const [isSwitching, setIsSwitching] = useState(false);
  return (
    <CollapsibleSection color="rabbits" icon="home" title="Household settings">
      {isOwner && (
        <ListRow
          icon="create-outline"
          title="Name and time zone"
          subtitle={`${name} · ${formatTimeZone(timeZone)} time`}
          onPress={() => navigation.navigate('HouseholdForm')}
        />
      )}
      <ListRow
        icon="swap-horizontal"
        title="Switch or add a household"
        onPress={() => setIsSwitching(true)}
      />
      {isOwner && <ExportRow />}
      <ListRow
        icon="exit-outline"
        iconColor="error"
        titleColor="error"
        title="Leave household"
        trailing={null}
        onPress={leaveHousehold}
      />
      {isOwner && (
        <ListRow
          icon="trash-outline"
          iconColor="error"
          titleColor="error"
          title="Delete household"
          trailing={null}
          onPress={deleteHousehold}
        />
      )}
      {isSwitching && <HouseholdSheet onClose={() => setIsSwitching(false)} />}
    </CollapsibleSection>
  );
}
