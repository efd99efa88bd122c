import { buildLog } from '@/dev/testing/factories';
import { describeLatestLogs } from '@/lib/logs/describe-latest-logs';

it.each([
  [undefined, 'Fed just now'],
  ['none', 'Ate none just now'],
])('describes a feeding with appetite %s as "%s"', (appetite, expectedText) => {
  const log = buildLog({ type: 'feeding', data: { appetite } });

  expect(describeLatestLogs([log], Date.parse(log.at))).toBe(expectedText);
});
