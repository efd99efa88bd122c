import type { ReactNode } from 'react';

import { DUE_STATUS_COLORS } from '@/components/reminders/status-styles';
import { Text } from '@/components/ui/Text';
import type { DueStatus } from '@/lib/reminders/due-items';

interface DueCaptionProps {
  status?: DueStatus;
  numberOfLines?: number;
  /** Empty text renders nothing. */
  children: string | null;
}

/** A caption that is amber when `status` is late and red when it is overdue. */
export function DueCaption({
  status = 'upcoming',
  numberOfLines,
  children,
}: DueCaptionProps): ReactNode {
  if (!children) return null;
  const hasPassed = status === 'late' || status === 'overdue';
  return (
    <Text
      variant={hasPassed ? 'captionStrong' : 'caption'}
      color={DUE_STATUS_COLORS[status]}
      numberOfLines={numberOfLines}
    >
      {children}
    </Text>
  );
}
