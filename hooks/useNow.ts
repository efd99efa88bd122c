import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/constants/durations';
import { useServices } from '@/hooks/useServices';

/** Returns the current instant, updated each minute, on foreground and at each of `updateInstants`. */
export function useNow(updateInstants: readonly number[] = []): number {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => clock.now());
  const nextMinute = now - (now % MINUTE_MS) + MINUTE_MS;
  const nextUpdateAt = Math.min(nextMinute, ...updateInstants.filter((instant) => instant > now));

  useEffect(
    // A timer can fire a millisecond early, which would otherwise leave `nextUpdateAt` unchanged.
    () =>
      clock.setTimer(() => setNow(Math.max(clock.now(), nextUpdateAt)), nextUpdateAt - clock.now()),
    [clock, nextUpdateAt],
  );
  useEffect(() => lifecycle.subscribeToForeground(() => setNow(clock.now())), [clock, lifecycle]);
  return now;
}
