import { buildInviteMessage, parseInviteCode } from '@/lib/household/invite-code';

it.each([
  'abcd-2345',
  '  ABCD2345\n',
  'abcd 2345',
  'ABCD–2345',
  'ＡＢＣＤ２３４５',
  'hayloft://join?code=ABCD2345',
  buildInviteMessage('ABCD2345', 'Burrow', 'https://api.hayloft.test'),
])('reads %j as ABCD2345', (input) => {
  expect(parseInviteCode(input)).toBe('ABCD2345');
});

it.each(['', 'ABCD234', 'ABCD23456', 'ABCD2340'])('refuses %j', (input) => {
  expect(parseInviteCode(input)).toBeNull();
});
