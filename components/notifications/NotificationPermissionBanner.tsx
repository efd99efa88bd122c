import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { NotificationProblemBanner } from '@/components/notifications/NotificationProblemBanner';
import { useNotificationProblem } from '@/hooks/notifications/useNotificationProblem';
import { useServices } from '@/hooks/useServices';

export function NotificationPermissionBanner(): ReactNode {
  const { hasRequestedPermission } = useStore(useServices().notificationReconciler.settings);
  const problem = useNotificationProblem();
  const isBeforeFirstPrompt = problem === 'requestable' && !hasRequestedPermission;
  if (!problem || isBeforeFirstPrompt) return null;

  return <NotificationProblemBanner problem={problem} />;
}
