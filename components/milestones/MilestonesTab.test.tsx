import { screen } from '@testing-library/react-native';

import { buildMilestone, buildRabbit, OTHER_USER_ID, RABBIT_ID } from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { renderScreen } from '@/dev/testing/render-screen';

const MILESTONES = [
  buildMilestone({ note: 'Found the basil.', authorId: OTHER_USER_ID, photoKey: 'clover' }),
  buildMilestone({ title: 'First binky', category: 'first', date: '2025-01-02' }),
];

function renderMilestonesTab({ milestones = MILESTONES, role = 'owner' } = {}) {
  return renderScreen('RabbitDetail', {
    role,
    params: { rabbitId: RABBIT_ID, tab: 'milestones' },
    records: { rabbits: [buildRabbit({ birthDate: '2024-03-01' })], milestones },
  });
}

it('shows the date, category, age, note and author of a milestone', async () => {
  await renderMilestonesTab();

  expect(await screen.findByText('Added by Sam')).toBeOnTheScreen();
  expect(screen.getByText('May 4 · Gotcha day · 9 weeks old')).toBeOnTheScreen();
  expect(screen.getByText('Found the basil.')).toBeOnTheScreen();
});

it('opens the form from the empty state', async () => {
  await renderMilestonesTab({ milestones: [] });

  await pressButton('Add milestone');

  expect(await screen.findByRole('heading', { name: 'New milestone' })).toBeOnTheScreen();
});

it('opens the photo in the viewer', async () => {
  await renderMilestonesTab();

  await pressButton('View photo of Came home');

  expect(await screen.findByLabelText('Image viewer')).toBeOnTheScreen();
});

it.each([
  ['owner', ['Edit First binky', 'Edit Came home', 'Add milestone']],
  ['caregiver', ['Edit First binky', 'Add milestone']],
  ['viewer', []],
])('offers the role %s the actions %j', async (role, expectedLabels) => {
  await renderMilestonesTab({ role });
  await screen.findByText('Came home');

  const buttons = screen.queryAllByRole('button', { name: /^(Edit (First|Came)|Add milestone)/ });

  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(expectedLabels);
});
