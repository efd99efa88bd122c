import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { setStringAsync } from 'expo-clipboard';

import { MINUTE_MS } from '@/constants/durations';
import { buildRabbit, RABBIT_ID } from '@/dev/testing/factories';
import { chooseOption, fillField, pressButton } from '@/dev/testing/interactions';
import { advanceClock, renderScreen } from '@/dev/testing/render-screen';
import type { TestAppOptions } from '@/dev/testing/test-app';
import { buildFeedingLog, buildWeightLogs } from '@/dev/testing/trends';
import type { LogEntry } from '@/lib/api/types';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const WEIGHT_LOSS_LOGS = buildWeightLogs({ 10: 2000, 0: 1750 });

function renderTrends(logs: LogEntry[], options: TestAppOptions = {}) {
  return renderScreen('RabbitDetail', {
    params: { rabbitId: RABBIT_ID, tab: 'trends' },
    records: { rabbits: [buildRabbit()], logs },
    ...options,
  });
}

describe('weight', () => {
  it('shows a weight added from the empty state', async () => {
    await renderTrends([]);

    await pressButton('Add a weight');
    await fillField('Weight', '1034');
    await pressButton('Save for Clover');

    expect(await screen.findByLabelText('Weight chart')).toHaveAccessibilityValue({
      text: '1,034 g on Jan 9',
    });
  });

  it('offers a viewer no way to add a weight', async () => {
    await renderTrends([], { role: 'viewer' });

    await screen.findByText(/No weights for Clover yet/);
    expect(screen.queryByRole('button', { name: 'Add a weight' })).toBeNull();
  });

  it('names the latest weight when the period has none', async () => {
    await renderTrends(buildWeightLogs({ 40: 2000 }));

    expect(await screen.findByText(/The latest was 2,000 g on Nov 30/)).toBeOnTheScreen();
  });

  it('summarizes 1,000 weights over 365 days', async () => {
    const entries = range(1000).map((index) => [index * 0.25, index === 0 ? 2100 : 2000]);
    await renderTrends(buildWeightLogs(Object.fromEntries(entries)));

    await chooseOption('365 days');

    expect(await screen.findByText(/^Up 5% since .* · 1000 weigh-ins$/)).toBeOnTheScreen();
  });

  it('lets a screen reader select the previous weight', async () => {
    await renderTrends(WEIGHT_LOSS_LOGS);
    const chart = await screen.findByLabelText('Weight chart');

    await fireEventAsync(chart, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(chart).toHaveAccessibilityValue({ text: '2,000 g on Dec 30' });
  });
});

describe('day grids', () => {
  it('shows the counts of a tapped day', async () => {
    await renderTrends([buildFeedingLog(48), buildFeedingLog(49)]);

    await pressButton(/^Jan 7:/);

    expect(screen.getByText('Feeding 2')).toBeOnTheScreen();
  });

  it('steps to the previous day', async () => {
    await renderTrends([]);

    await pressButton('Previous day');

    expect(screen.getByText('Friday, January 8')).toBeOnTheScreen();
  });

  it('shows the appetite logged today', async () => {
    await renderTrends([buildFeedingLog(1, { appetite: 'some' })]);

    expect(await screen.findByText('Ate some')).toBeOnTheScreen();
  });
});

describe('vet summary', () => {
  it('copies the last 30 days whichever period is shown', async () => {
    await renderTrends(WEIGHT_LOSS_LOGS);
    await chooseOption('90 days');

    await pressButton('Copy vet summary');

    await screen.findByText('Vet summary copied');
    expect(setStringAsync).toHaveBeenCalledWith(
      expect.stringContaining('Dec 10, 2026 to Jan 9, 2027'),
    );
  });

  it('shares a PDF with the chart', async () => {
    const { fakes } = await renderTrends(WEIGHT_LOSS_LOGS);

    await pressButton('Share as PDF');

    await waitFor(() =>
      expect(fakes.sharing.pdfs).toEqual([
        { title: 'Vet summary for Clover', html: expect.stringContaining('<svg') },
      ]),
    );
  });
});

describe('flags', () => {
  it('raises the feeding flag when 24 hours pass', async () => {
    const app = await renderTrends([buildFeedingLog(23.99)]);

    await advanceClock(app, MINUTE_MS);

    expect(await screen.findByText('No feeding logged in 24 h')).toBeOnTheScreen();
  });

  it('shows the latest weight and its flag on the Rabbits list', async () => {
    await renderScreen('Rabbits', {
      records: { rabbits: [buildRabbit()], logs: WEIGHT_LOSS_LOGS },
    });

    expect(await screen.findByText('1,750 g')).toBeOnTheScreen();
    expect(screen.getByText('Weight loss')).toBeOnTheScreen();
  });

  it('opens Trends from a flag that several rabbits share on Today', async () => {
    const rabbits = [buildRabbit(), buildRabbit({ id: 'pepper', name: 'Pepper' })];
    const pepperLogs = buildWeightLogs({ 5: 1000, 0: 900 }).map((log) => ({
      ...log,
      rabbitId: 'pepper',
    }));
    await renderScreen('Today', {
      records: { rabbits, logs: [...WEIGHT_LOSS_LOGS, ...pepperLogs] },
    });

    await pressButton('Weight loss');
    await pressButton('10% loss in 5 days');

    expect(await screen.findByText('1,000 g on Jan 4 to 900 g on Jan 9')).toBeOnTheScreen();
  });
});
