import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildPhoto, buildRabbit, RABBIT_ID } from '@/dev/testing/factories';
import { advanceClock, renderScreen, waitForSync } from '@/dev/testing/render-screen';
import { MAX_RETRY_DELAY_MS } from '@/lib/sync/backoff';

function renderThumbnail(beforeRender?) {
  return renderScreen('RabbitDetail', {
    params: { rabbitId: RABBIT_ID, tab: 'photos' },
    records: { rabbits: [buildRabbit()], photos: [buildPhoto({ key: 'clover' })] },
    beforeRender,
  });
}

function findNativeImage() {
  return screen.findByTestId('media-image');
}

async function failImageLoad() {
  await fireEventAsync(await findNativeImage(), 'error', { nativeEvent: { error: 'Status 404' } });
}

it('requests a remote image with the bearer header and a cache key', async () => {
  await renderThumbnail();

  expect((await findNativeImage()).props.source).toEqual([
    {
      uri: expect.stringContaining('/media/clover?variant=thumbnail'),
      headers: { Authorization: expect.stringMatching(/^Bearer ./) },
      cacheKey: 'clover:thumbnail',
    },
  ]);
});

it('prefers the local file', async () => {
  const { services } = await renderThumbnail((app) => app.services.media.readDataUri('clover'));

  expect((await findNativeImage()).props.source).toEqual([
    { uri: services.media.getLocalUri('clover') },
  ]);
});

it.each([
  [true, 'Not uploaded yet'],
  [false, 'Offline'],
])('explains a failed load when isReachable is %s', async (isReachable, expectedText) => {
  const app = await renderThumbnail();
  app.server.isReachable = isReachable;
  await waitForSync(app);

  await failImageLoad();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('requests a failed image again after a delay', async () => {
  const app = await renderThumbnail();
  await failImageLoad();
  const failedImage = await findNativeImage();

  await advanceClock(app, MAX_RETRY_DELAY_MS);

  expect(await findNativeImage()).not.toBe(failedImage);
});
