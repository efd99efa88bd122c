import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { describeContract } from '@/dev/testing/contract';

describeContract('media and push', (fixture) => {
  it.each([
    ['caregiver', 201],
    ['viewer', 403],
  ])('answers an upload by the %s with %i', async (userName, status) => {
    const file = new Blob([readFileSync(require.resolve('@/fixtures/ocr/01_label_0.jpg'))]);
    const body = { householdId: fixture.householdId, key: randomUUID(), file };

    expect(await fixture.sendRequest('POST', '/media', body, fixture[userName])).toMatchObject({
      status,
    });
  });

  it.each([
    ['caregiver', { status: 202, body: null }],
    ['viewer', { status: 403 }],
  ])('answers a push by the %s with %j', async (userName, expectedResponse) => {
    const payload = {
      type: 'reminderChanged',
      householdId: fixture.householdId,
      recordId: fixture.reminderId,
    };
    const body = { userIds: [fixture.owner.userId], payload };

    expect(
      await fixture.sendRequest('POST', '/push/notify', body, fixture[userName]),
    ).toMatchObject(expectedResponse);
  });
});
