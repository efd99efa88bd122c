import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/navigation/MissingRecordScreen';
import { RabbitAvatar } from '@/components/rabbits/RabbitAvatar';
import { ReportScreen } from '@/components/reports/ReportScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/hooks/navigation/routes';
import { useReminderTextContext } from '@/hooks/reminders/useReminderTextContext';
import { useUnits } from '@/hooks/units/useUnits';
import { useHousehold } from '@/hooks/useHousehold';
import { useHouseholdQuery } from '@/hooks/useHouseholdQuery';
import { useServices } from '@/hooks/useServices';
import { CARE_RECORD_COLLECTIONS } from '@/lib/emergency/care-records';
import { buildEmergencyCard, loadEmergencyRecords } from '@/lib/emergency/emergency-card';
import { getRabbitAccentColor } from '@/lib/rabbits/rabbit-appearance';
import type { Report } from '@/lib/reports/types';

const TITLE = 'Emergency card';

export function EmergencyCardScreen({ route }: ScreenProps<'EmergencyCard'>): ReactElement {
  const { rabbitId } = route.params;
  const { media } = useServices();
  const { timeZone } = useHousehold();
  const context = { ...useReminderTextContext(), units: useUnits() };
  const query = useHouseholdQuery({
    key: ['emergencyRecords', rabbitId, timeZone],
    collections: [...CARE_RECORD_COLLECTIONS, 'logs', 'alertResolutions'],
    read: (syncEngine, id) => loadEmergencyRecords(syncEngine, { id, timeZone }, rabbitId),
  });
  if (!query.data) return <MissingRecordScreen title={TITLE} query={query} />;

  const { rabbit } = query.data;
  const report = buildEmergencyCard(query.data, context);

  async function loadSharedReport(): Promise<Report> {
    return { ...report, imageUri: rabbit.photoKey && (await media.readDataUri(rabbit.photoKey)) };
  }

  return (
    <ReportScreen title={TITLE} report={report} loadSharedReport={loadSharedReport}>
      <Section color={getRabbitAccentColor(rabbit.id)}>
        <ListRow
          hasDivider={false}
          leading={<RabbitAvatar rabbit={rabbit} size={80} />}
          title={rabbit.name}
          titleVariant="heading"
          subtitle={report.subtitle || undefined}
        />
      </Section>
    </ReportScreen>
  );
}
