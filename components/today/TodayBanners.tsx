import type { ReactElement } from 'react';

import { UrgentAlerts } from '@/components/alerts/UrgentAlerts';
import { AnniversaryBanners } from '@/components/milestones/AnniversaryBanners';
import { NotificationPermissionBanner } from '@/components/notifications/NotificationPermissionBanner';
import { SyncProblemBanner } from '@/components/sync/SyncProblemBanner';
import { DuplicateDoseBanners } from '@/components/today/DuplicateDoseBanners';
import { TimeZoneNote } from '@/components/today/TimeZoneNote';
import { VetDisclaimerBanner } from '@/components/today/VetDisclaimerBanner';
import { TrendFlagBanners } from '@/components/trends/TrendFlagBanners';
import type { ReminderTextContext } from '@/lib/reminders/due-text';

/** Everything above the reminders, the most urgent first. */
export function TodayBanners({ textContext }: { textContext: ReminderTextContext }): ReactElement {
  return (
    <>
      <UrgentAlerts />
      <DuplicateDoseBanners textContext={textContext} />
      <VetDisclaimerBanner />
      <SyncProblemBanner />
      <NotificationPermissionBanner />
      <TrendFlagBanners />
      <AnniversaryBanners />
      <TimeZoneNote now={textContext.now} />
    </>
  );
}
