import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NoRabbitsState } from '@/components/rabbits/NoRabbitsState';
import { ReportScreen } from '@/components/reports/ReportScreen';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StackHeader } from '@/components/ui/StackHeader';
import { useRabbits } from '@/hooks/rabbits/useRabbits';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useHouseholdQuery } from '@/hooks/useHouseholdQuery';
import { useNow } from '@/hooks/useNow';
import { usePermissions } from '@/hooks/usePermissions';
import { useServices } from '@/hooks/useServices';
import {
  CARE_RECORD_COLLECTIONS,
  type CareRecords,
  loadCareRecords,
} from '@/lib/emergency/care-records';
import { buildCareSheet } from '@/lib/emergency/care-sheet';
import type { Report } from '@/lib/reports/types';

const TITLE = 'Care sheet';

export function CareSheetScreen(): ReactElement {
  const { timeZone } = useHousehold();
  const { activeRabbits } = useRabbits();
  const query = useHouseholdQuery({
    key: ['careRecords', timeZone],
    collections: CARE_RECORD_COLLECTIONS,
    read: (syncEngine, id) => loadCareRecords(syncEngine, { id, timeZone }),
  });

  if (query.data && activeRabbits.length > 0) return <CareSheet records={query.data} />;
  return (
    <Screen header={<StackHeader title={TITLE} />}>
      <QueryState query={query}>{() => <NoRabbitsState />}</QueryState>
    </Screen>
  );
}

function CareSheet({ records }: { records: CareRecords }): ReactElement {
  const navigation = useNavigation();
  const { media } = useServices();
  const { isOwner } = usePermissions();
  const { activeRabbits } = useRabbits();
  const context = { householdName: useHousehold().name, formatter: useFormatter(), now: useNow() };

  async function loadSharedReport(): Promise<Report> {
    const photoUrisByRabbitId = new Map<string, string | null>();
    for (const { id, photoKey } of activeRabbits) {
      if (photoKey) photoUrisByRabbitId.set(id, await media.readDataUri(photoKey));
    }
    return buildCareSheet(records, { ...context, photoUrisByRabbitId });
  }

  return (
    <ReportScreen
      title={TITLE}
      report={buildCareSheet(records, context)}
      loadSharedReport={loadSharedReport}
    >
      {isOwner && (
        <Section>
          <ListRow
            hasDivider={false}
            icon="person-add"
            iconColor="primary"
            title="Invite your sitter"
            subtitle="Their access ends on a date you choose."
            onPress={() => navigation.navigate('InviteForm')}
          />
        </Section>
      )}
    </ReportScreen>
  );
}
