import { differenceBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { AlertCard } from '@/components/alerts/AlertCard';
import { ContactVetPanel } from '@/components/alerts/ContactVetPanel';
import { ResolvedAlerts } from '@/components/alerts/ResolvedAlerts';
import { Banner } from '@/components/ui/Banner';
import { useOpenAlerts } from '@/hooks/alerts/useOpenAlerts';
import { useRabbits } from '@/hooks/rabbits/useRabbits';
import { formatRabbitNames } from '@/lib/reminders/due-text';

export function UrgentAlerts(): ReactElement {
  const { data: alerts = [], isError, refetch } = useOpenAlerts();
  const { activeRabbits } = useRabbits();
  const alertedRabbits = alerts.map((alert) => alert.rabbit);

  return (
    <>
      {isError && (
        <Banner
          tone="error"
          message="Urgent alerts couldn’t be checked."
          action={{ label: 'Check again', onPress: () => void refetch() }}
        />
      )}
      {alerts.length > 0 && (
        <ContactVetPanel message={`about ${formatRabbitNames(alertedRabbits)}. Hours matter.`} />
      )}
      {alerts.map((alert) => (
        <AlertCard key={alert.rabbit.id} alert={alert} />
      ))}
      <ResolvedAlerts
        rabbits={differenceBy(activeRabbits, alertedRabbits, (rabbit) => rabbit.id)}
      />
    </>
  );
}
