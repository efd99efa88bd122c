import { TIME_ZONE } from '@/dev/testing/factories';
import { toAccessFormValues, toMemberAccess } from '@/lib/household/member-access';

it('ends access at the midnight after the last day', () => {
  const { accessExpiresAt } = toMemberAccess(
    { role: 'caregiver', lastDate: '2027-01-16' },
    TIME_ZONE,
  );

  expect(accessExpiresAt).toBe('2027-01-16T23:00:00.000Z');
});

it('shows an expiry at midnight as the preceding day', () => {
  const { lastDate } = toAccessFormValues(
    { role: 'viewer', accessExpiresAt: '2027-01-16T23:00:00Z' },
    TIME_ZONE,
  );

  expect(lastDate).toBe('2027-01-16');
});

it('drops the end date for an owner', () => {
  expect(
    toMemberAccess({ role: 'owner', lastDate: '2027-01-16' }, TIME_ZONE).accessExpiresAt,
  ).toBeNull();
});
