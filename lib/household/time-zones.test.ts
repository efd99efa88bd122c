import { searchTimeZones } from '@/lib/household/time-zones';

it.each([
  [' new york', 'America/New_York'],
  ['sao paulo', 'America/Sao_Paulo'],
  ['Germany', 'Europe/Berlin'],
])('finds %j', (query, expectedTimeZone) => {
  expect(searchTimeZones(query).map(({ timeZone }) => timeZone)).toContain(expectedTimeZone);
});
