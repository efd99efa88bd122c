import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/spacing';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import {
  type NotificationProblem,
  resolveNotificationProblem,
} from '@/lib/notifications/notification-problem';

interface BannerContent {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
}

const NOTIFICATIONS_OFF = {
  icon: 'notifications-off',
  title: 'Notifications are off',
  message: 'You won’t hear about reminders or urgent signs.',
} as const;

const CONTENT_BY_PROBLEM: Record<NotificationProblem, BannerContent> = {
  denied: { ...NOTIFICATIONS_OFF, actionLabel: 'Open settings' },
  requestable: { ...NOTIFICATIONS_OFF, actionLabel: 'Turn on' },
  inexactAlarms: {
    icon: 'alarm',
    title: 'Reminders may be late',
    message: 'Allow “Alarms & reminders” so they arrive on time.',
    actionLabel: 'Open settings',
  },
  schedulingFailed: {
    icon: 'warning',
    title: 'Reminders may not arrive',
    message: 'This phone couldn’t update its notifications.',
    actionLabel: 'Try again',
  },
};

export function NotificationProblemBanner({
  problem,
}: {
  problem: NotificationProblem;
}): ReactElement {
  const services = useServices();
  const { runAction } = useAsyncAction(() => resolveNotificationProblem(services, problem));
  const { actionLabel, ...content } = CONTENT_BY_PROBLEM[problem];
  return (
    <View style={styles.container}>
      <Banner {...content} tone="warning" action={{ label: actionLabel, onPress: runAction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.xs },
});
