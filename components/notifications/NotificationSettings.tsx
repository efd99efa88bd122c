import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { MailSettings } from '@/components/notifications/MailSettings';
import { NotificationProblemBanner } from '@/components/notifications/NotificationProblemBanner';
import { PhoneNotificationSettings } from '@/components/notifications/PhoneNotificationSettings';
import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { useNotificationProblem } from '@/hooks/notifications/useNotificationProblem';
import { useServices } from '@/hooks/useServices';
import type { NotificationProblem } from '@/lib/notifications/notification-problem';
import type { MuteSettings } from '@/lib/notifications/notification-settings';

function summarizeSettings(
  { mutedCategories, isAssignedToOthersMuted }: MuteSettings,
  problem: NotificationProblem | null,
): string {
  if (problem === 'denied' || problem === 'requestable') return 'Off';
  return mutedCategories.length > 0 || isAssignedToOthersMuted ? 'Some muted' : 'On';
}

export function NotificationSettings(): ReactElement {
  const settings = useStore(useServices().notificationReconciler.settings);
  const problem = useNotificationProblem();

  return (
    <CollapsibleSection
      title="Notifications"
      icon="notifications"
      color="today"
      summary={summarizeSettings(settings, problem)}
    >
      {problem && <NotificationProblemBanner problem={problem} />}
      <PhoneNotificationSettings />
      <MailSettings />
    </CollapsibleSection>
  );
}
