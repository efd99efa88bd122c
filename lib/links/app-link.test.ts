import { parseAppLink } from '@/lib/links/app-link';

it.each([
  ['hayloft://today', { screen: 'today' }],
  ['hayloft://today?logType=hay', { screen: 'today', logType: 'hay' }],
  ['hayloft://urgent/', { screen: 'urgent' }],
  ['hayloft://join?code=ABCD2345', { screen: 'join', code: 'ABCD2345' }],
  ['hayloft://auth?code=secret', null],
])('parses %s', (url, expected) => {
  expect(parseAppLink(url)).toEqual(expected);
});
