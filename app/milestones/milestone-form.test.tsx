import { screen } from '@testing-library/react-native';

import { buildMilestone, buildRabbit, HOUSEHOLD_ID, RABBIT_ID } from '@/dev/testing/factories';
import { chooseOption, fillField, pressButton } from '@/dev/testing/interactions';
import { renderScreen, waitForSync } from '@/dev/testing/render-screen';

function renderMilestoneForm(milestone?) {
  return renderScreen('MilestoneForm', {
    params: { rabbitId: RABBIT_ID, milestoneId: milestone?.id },
    records: { rabbits: [buildRabbit()], milestones: milestone ? [milestone] : [] },
  });
}

async function saveMilestone(app) {
  await pressButton('Save');
  await waitForSync(app);
  return app.server.listRecords(HOUSEHOLD_ID, 'milestones')[0];
}

it('saves a chosen category with its suggested title and the current date', async () => {
  const app = await renderMilestoneForm();

  await chooseOption('Gotcha day');

  expect(await saveMilestone(app)).toMatchObject({
    category: 'gotchaDay',
    title: 'Came home',
    date: '2027-01-09',
    note: null,
  });
});

it('keeps a typed title when the category changes', async () => {
  await renderMilestoneForm();
  await fillField('Title', 'Met Pepper');

  await chooseOption('Bonded');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Met Pepper');
});

it('replaces a suggested title when the category changes', async () => {
  await renderMilestoneForm();
  await chooseOption('Gotcha day');

  await chooseOption('Neutered');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Neutered');
});

it.each([
  ['Enter a title.', '   '],
  ['Use 60 characters or fewer.', 'x'.repeat(61)],
])('refuses an invalid title with "%s"', async (expectedMessage, title) => {
  await renderMilestoneForm();
  await fillField('Title', title);

  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('uploads the chosen photo', async () => {
  const app = await renderMilestoneForm(buildMilestone());
  await pressButton('Library');
  await screen.findByRole('img', { name: 'Photo' });

  const { photoKey } = await saveMilestone(app);

  expect([...app.server.state.householdIdsByMediaKey.keys()]).toEqual([photoKey]);
});

it('removes the photo', async () => {
  const app = await renderMilestoneForm(buildMilestone({ photoKey: 'clover' }));

  await pressButton('Remove photo');

  expect(await saveMilestone(app)).toMatchObject({ photoKey: null });
});

it('saves after camera access is denied', async () => {
  const app = await renderMilestoneForm();
  app.fakes.imagePicker.isPermissionDenied = true;
  await fillField('Title', 'First binky');

  await pressButton('Camera');
  await screen.findByText('Camera access is off');

  expect(await saveMilestone(app)).toMatchObject({ title: 'First binky' });
});

it('keeps a field that another member changed while the form was open', async () => {
  const milestone = buildMilestone();
  const app = await renderMilestoneForm(milestone);
  await fillField('Title', 'Adopted');

  app.server.addRecords(HOUSEHOLD_ID, { milestones: [{ ...milestone, note: 'From Sam' }] });
  await waitForSync(app);

  expect(await saveMilestone(app)).toMatchObject({ title: 'Adopted', note: 'From Sam' });
});

it('deletes the milestone after confirmation', async () => {
  const app = await renderMilestoneForm(buildMilestone());

  await pressButton('Delete milestone');
  await pressButton('Delete');
  await waitForSync(app);

  expect(app.server.listRecords(HOUSEHOLD_ID, 'milestones')).toEqual([]);
});
