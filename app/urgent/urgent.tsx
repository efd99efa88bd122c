import type { ReactElement } from 'react';

import { AlertCard } from '@/components/alerts/AlertCard';
import { ContactVetPanel } from '@/components/alerts/ContactVetPanel';
import { Screen } from '@/components/ui/Screen';
import { SectionBody } from '@/components/ui/Section';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { AdviceSection } from '@/components/urgent/AdviceSection';
import { EmergencyCardLinks } from '@/components/urgent/EmergencyCardLinks';
import { VetContactsSection } from '@/components/vet-contacts/VetContactsSection';
import { ACTIONS_TO_AVOID, RECOMMENDED_ACTIONS, WARNING_SIGNS } from '@/constants/urgent-advice';
import { useOpenAlerts } from '@/hooks/alerts/useOpenAlerts';
import { useHasHousehold } from '@/hooks/useHousehold';

export function UrgentScreen(): ReactElement {
  const hasHousehold = useHasHousehold();
  return (
    <Screen header={<StackHeader title="Urgent" backgroundColor="errorContainer" />}>
      <ContactVetPanel
        isScreenTitle
        message="if your rabbit is sick, injured, not eating or shows any sign below. Rabbits hide illness, and hours matter."
      />
      {hasHousehold && <OpenAlertCards />}
      {hasHousehold && <EmergencyCardLinks />}
      <AdviceSection
        title="Warning signs"
        color="error"
        itemIcon="alert-circle"
        items={WARNING_SIGNS}
      />
      <AdviceSection
        title="On the way"
        color="primary"
        itemIcon="checkmark-circle"
        items={RECOMMENDED_ACTIONS}
      />
      <AdviceSection
        title="What not to do"
        color="warning"
        itemIcon="close-circle"
        items={ACTIONS_TO_AVOID}
      />
      {hasHousehold && <VetContactsSection />}
      <SectionBody>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          Hayloft is not a substitute for a vet, and no list covers everything. If you’re unsure,
          call.
        </Text>
      </SectionBody>
    </Screen>
  );
}

function OpenAlertCards(): ReactElement[] {
  const { data: alerts = [] } = useOpenAlerts();
  return alerts.map((alert) => <AlertCard key={alert.rabbit.id} alert={alert} />);
}
