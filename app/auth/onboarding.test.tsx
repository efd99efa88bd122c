import { act, screen } from '@testing-library/react-native';

import { HOUSEHOLD_ID, OTHER_USER_ID } from '@/dev/testing/factories';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { renderScreen } from '@/dev/testing/render-screen';

it('opens Today in a new household', async () => {
  await renderScreen('Onboarding', { role: null });

  await fillField('Household name', ' Warren ');
  await pressButton('Create household');

  expect(await screen.findByLabelText('Warren, switch household')).toBeOnTheScreen();
});

it('refuses a name of 41 characters', async () => {
  await renderScreen('Onboarding', { role: null });

  await fillField('Household name', 'a'.repeat(41));
  await pressButton('Create household');

  expect(await screen.findByText('Use 40 characters or fewer.')).toBeOnTheScreen();
});

it('joins with a code typed in lower case', async () => {
  const { server } = await renderScreen('Onboarding', { role: null });
  const { code } = await server
    .createClient(OTHER_USER_ID)
    .createInvite(HOUSEHOLD_ID, { role: 'viewer' });

  await fillField('Invite code', code.toLowerCase());
  await pressButton('Join household');

  expect(await screen.findByLabelText('Burrow, switch household')).toBeOnTheScreen();
});

it('fills in the code of a link that was opened before sign-in', async () => {
  const { fakes } = await renderScreen('SignIn', { isSignedIn: false, role: null });
  await act(async () => fakes.lifecycle.emitUrl('hayloft://join?code=ABCD2345'));

  await pressButton('Sign in');

  expect(await screen.findByDisplayValue('ABCD2345')).toBeOnTheScreen();
});
