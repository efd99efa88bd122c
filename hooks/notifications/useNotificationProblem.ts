import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import {
  findNotificationProblem,
  type NotificationProblem,
} from '@/lib/notifications/notification-problem';

export function useNotificationProblem(): NotificationProblem | null {
  return findNotificationProblem(useStore(useServices().notificationReconciler.status));
}
