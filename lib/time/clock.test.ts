import { DAY_MS } from '@/constants/durations';
import { systemClock } from '@/lib/time/clock';

jest.useFakeTimers({ now: 0 });

it('honors a delay beyond the 32-bit limit of setTimeout', () => {
  const callback = jest.fn(() => Date.now());
  systemClock.setTimer(callback, 60 * DAY_MS);

  jest.runAllTimers();

  expect(callback).toHaveReturnedWith(60 * DAY_MS);
});
