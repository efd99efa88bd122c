import { once } from 'es-toolkit';

import type { Services } from '@/lib/services/services';

type PromptServices = Pick<Services, 'lifecycle' | 'notificationReconciler' | 'notifications'>;

/** Shows the system prompt once, when the first reminder exists. Returns a function that stops it. */
export function startPermissionPrompt({
  lifecycle,
  notificationReconciler,
  notifications,
}: PromptServices): () => void {
  const { settings, status } = notificationReconciler;

  const showPrompt = once(async () => {
    await notifications.requestPermission();
    await notificationReconciler.reconcile();
    settings.setState({ hasRequestedPermission: true });
  });

  return status.subscribe(({ access, hasReminders }) => {
    const isFirstRequest =
      access?.permission === 'requestable' && !settings.getState().hasRequestedPermission;
    if (isFirstRequest && hasReminders && lifecycle.isForeground()) void showPrompt();
  });
}
