import { resolveTimeZone, searchTimeZones } from '@/lib/household/time-zones';

it.each([
  [' new york', 'America/New_York'],
  ['sao paulo', 'America/Sao_Paulo'],
  ['Germany', 'Europe/Berlin'],
])('finds %j', (query, expectedTimeZone) => {
  expect(searchTimeZones(query).map(({ timeZone }) => timeZone)).toContain(expectedTimeZone);
});

it('replaces a bare offset with an IANA zone at that offset', () => {
  expect(resolveTimeZone('GMT+05:45', 345)).toBe('Asia/Kathmandu');
});
