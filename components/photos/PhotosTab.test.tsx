import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/dev/in-memory-server/http';
import { buildPhoto, buildRabbit, RABBIT_ID } from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { interceptUploads } from '@/dev/testing/media-device';
import { renderScreen } from '@/dev/testing/render-screen';

const PHOTOS = [
  buildPhoto({ caption: 'Leaf inspector', takenAt: '2026-11-12T15:00:00Z' }),
  buildPhoto({ takenAt: '2027-01-03T15:00:00Z' }),
];

function renderPhotosTab({ photos = PHOTOS, role = 'owner' } = {}) {
  return renderScreen('RabbitDetail', {
    role,
    params: { rabbitId: RABBIT_ID, tab: 'photos' },
    records: { rabbits: [buildRabbit()], photos },
  });
}

async function addPhoto() {
  await pressButton('Add photo');
  await pressButton('Camera');
  await screen.findByRole('img', { name: 'Photo 1' });
  await pressButton('Save');
}

it('groups photos by month, newest first', async () => {
  await renderPhotosTab();

  const [firstHeading, secondHeading] = await screen.findAllByRole('heading', { name: /202\d$/ });

  expect(firstHeading).toHaveTextContent('January 2027');
  expect(secondHeading).toHaveTextContent('November 2026');
});

it('opens the full view at the pressed photo', async () => {
  await renderPhotosTab();

  await pressButton('Leaf inspector, Nov 12, 2026');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

it.each([
  ['No photos yet', []],
  ['January 2027', PHOTOS],
])('shows a viewer "%s" without an add button', async (expectedText, photos) => {
  await renderPhotosTab({ photos, role: 'viewer' });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

it('marks a photo added offline as pending', async () => {
  const { server } = await renderPhotosTab({ photos: [] });
  server.isReachable = false;

  await addPhoto();

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('shows the progress of an upload', async () => {
  const { server } = await renderPhotosTab({ photos: [] });
  interceptUploads(server, () => new Promise(() => {}));

  await addPhoto();

  expect(await screen.findByText('0%')).toBeOnTheScreen();
});

it('uploads a refused photo on Retry', async () => {
  const { server } = await renderPhotosTab({ photos: [] });
  interceptUploads(server, () => buildErrorResponse(413, 'too_large'));
  await addPhoto();
  await screen.findByText('The file is larger than the server accepts.');
  interceptUploads(server);

  await pressButton('Retry');

  await waitFor(() => expect(server.state.householdIdsByMediaKey.size).toBe(1));
});
