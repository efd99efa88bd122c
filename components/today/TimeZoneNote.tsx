import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useDeviceLocale, useFormatter } from '@/hooks/useFormatter';
import { formatTimeZone } from '@/lib/household/time-zones';
import { toWallClock } from '@/lib/reminders/wall-clock';

/** Renders nothing while the phone's clock reads the same as the household's. */
export function TimeZoneNote({ now }: { now: number }): ReactNode {
  const formatter = useFormatter();
  const { timeZone: deviceTimeZone } = useDeviceLocale();
  if (isEqual(toWallClock(now, deviceTimeZone), toWallClock(now, formatter.timeZone))) return null;

  return (
    <Section color="household">
      <ListRow
        hasDivider={false}
        icon="globe-outline"
        iconColor="household"
        title="Showing household time"
        subtitle={`It’s ${formatter.formatTime(now)} in ${formatTimeZone(formatter.timeZone)}.`}
      />
    </Section>
  );
}
