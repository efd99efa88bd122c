import { screen } from '@testing-library/react-native';

import { buildMember, HOUSEHOLD_ID, OTHER_USER_ID, USER_ID } from '@/dev/testing/factories';
import { chooseOption, pressButton } from '@/dev/testing/interactions';
import { renderScreen } from '@/dev/testing/render-screen';

const SAM = buildMember({ userId: OTHER_USER_ID, displayName: 'Sam', role: 'caregiver' });

it('changes a role', async () => {
  const { server } = await renderScreen('MemberForm', { params: { member: SAM } });

  await chooseOption('Viewer');
  await pressButton('Save');

  await screen.findByText('Access updated');
  expect(server.listRecords(HOUSEHOLD_ID, 'members')).toContainEqual(
    expect.objectContaining({ userId: OTHER_USER_ID, role: 'viewer' }),
  );
});

it('removes a member after confirmation', async () => {
  const { server } = await renderScreen('MemberForm', { params: { member: SAM } });

  await pressButton('Remove from household');
  await pressButton('Remove');

  await screen.findByText('Sam was removed');
  expect(server.listRecords(HOUSEHOLD_ID, 'members')).toMatchObject([{ userId: USER_ID }]);
});

it('explains that the last owner cannot be demoted', async () => {
  await renderScreen('MemberForm', { params: { member: buildMember() } });

  await chooseOption('Caregiver');
  await pressButton('Save');

  expect(await screen.findByText('Make another member an owner first.')).toBeOnTheScreen();
});
