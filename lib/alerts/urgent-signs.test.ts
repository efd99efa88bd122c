import { buildLog } from '@/dev/testing/factories';
import vectors from '@/fixtures/urgent-logs.json';
import { isUrgentLog } from '@/lib/alerts/urgent-signs';

it.each(vectors)('$name', ({ log, expected }) => {
  expect(isUrgentLog(buildLog(log))).toBe(expected);
});
