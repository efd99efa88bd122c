import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { DAY_MS } from '@/constants/durations';
import {
  buildAlertResolution,
  buildLog,
  buildRabbit,
  buildReminder,
  buildVetContact,
  HOUSEHOLD_ID,
  OTHER_USER_ID,
  RABBIT_ID,
} from '@/dev/testing/factories';
import { pressButton } from '@/dev/testing/interactions';
import { buildIsoTime } from '@/dev/testing/reminder-state';
import { advanceClock, renderScreen, waitForSync } from '@/dev/testing/render-screen';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const rabbits = [buildRabbit({ microchip: '985112003456789' })];
const vetContacts = [
  buildVetContact({ kind: 'outOfHours', name: 'Night Owl Vets', phone: '(202) 555-0199' }),
  buildVetContact(),
];
const ATE_NONE = buildLog({
  type: 'feeding',
  data: { appetite: 'none' },
  at: buildIsoTime(8, '18:00'),
  authorId: OTHER_USER_ID,
});
const RESOLUTION = buildAlertResolution({
  logId: ATE_NONE.id,
  at: buildIsoTime(8, '20:00'),
  authorId: OTHER_USER_ID,
});
const OPEN_ALERT_RECORDS = { rabbits, vetContacts, logs: [ATE_NONE] };
const RESOLVED_ALERT_RECORDS = { ...OPEN_ALERT_RECORDS, alertResolutions: [RESOLUTION] };

beforeEach(() => {
  jest.mocked(openURL).mockReset().mockResolvedValue(true);
});

describe('Urgent', () => {
  it.each([{ isSignedIn: false }, { role: null }])(
    'lists the warning signs with %j',
    async (options) => {
      await renderScreen('Urgent', options);

      expect(await screen.findByText('Not eating, or no droppings')).toBeOnTheScreen();
    },
  );

  it.each([
    ['Call Meadow Lane Vets', 'tel:+12025550142'],
    ['Call the out-of-hours vet', 'tel:2025550199'],
  ])('dials from "%s"', async (buttonName, expectedUrl) => {
    await renderScreen('Urgent', { records: { vetContacts } });

    await pressButton(buttonName);

    expect(openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('shows the number when dialing fails', async () => {
    jest.mocked(openURL).mockRejectedValue(new Error('Unable to open URL'));
    await renderScreen('Urgent', { records: { vetContacts } });

    await pressButton('Call Meadow Lane Vets');

    expect(await screen.findByText('Dial +1 202 555 0142')).toBeOnTheScreen();
  });

  it('searches the map when no vet is saved', async () => {
    await renderScreen('Urgent');

    await pressButton('Find a vet nearby');

    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('?q=emergency%20vet'));
  });
});

describe('alerts on Today', () => {
  it('shows a viewer the alert without Resolve', async () => {
    await renderScreen('Today', { role: 'viewer', records: OPEN_ALERT_RECORDS });

    expect(await screen.findByText('Logged by Sam, yesterday at 18:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Resolve/ })).toBeNull();
  });

  it('resolves every log of the card', async () => {
    const logs = [
      ATE_NONE,
      buildLog({ type: 'health', data: { tags: ['hunched'], severity: 'mild' } }),
    ];
    const app = await renderScreen('Today', { role: 'caregiver', records: { rabbits, logs } });

    await pressButton('Resolve alert for Clover');
    await screen.findByText('Alert for Clover resolved');
    await waitForSync(app);

    expect(app.server.listRecords(HOUSEHOLD_ID, 'alertResolutions')).toHaveLength(2);
  });

  it('reopens the alert on Undo', async () => {
    await renderScreen('Today', { records: OPEN_ALERT_RECORDS });
    await pressButton('Resolve alert for Clover');
    await screen.findByText(/^Resolved by Alex/);

    await pressButton('Undo');

    expect(await screen.findByText('Contact a vet now')).toBeOnTheScreen();
  });

  it('stops showing a resolution after a day', async () => {
    const app = await renderScreen('Today', { records: RESOLVED_ALERT_RECORDS });
    await screen.findByText('Resolved by Sam, yesterday at 20:00');

    await advanceClock(app, DAY_MS);

    expect(screen.queryByText(/^Resolved by/)).toBeNull();
  });

  it('shows the resolution beside its log', async () => {
    await renderScreen('RabbitDetail', {
      params: { rabbitId: RABBIT_ID },
      records: RESOLVED_ALERT_RECORDS,
    });

    expect(await screen.findByText('Alert resolved by Sam, yesterday at 20:00')).toBeOnTheScreen();
  });
});

describe('emergency card', () => {
  it('opens in two taps from Today', async () => {
    await renderScreen('Today', { records: { rabbits } });

    await pressButton(/See urgent signs/);
    await pressButton(/Clover’s emergency card/);

    expect(await screen.findByText('985112003456789')).toBeOnTheScreen();
  });

  it('shares as text', async () => {
    const { fakes } = await renderScreen('EmergencyCard', {
      params: { rabbitId: RABBIT_ID },
      records: OPEN_ALERT_RECORDS,
    });

    await pressButton('Share as text');

    await waitFor(() =>
      expect(fakes.sharing.texts).toEqual([
        expect.stringContaining('! Ate none\n  Logged by Sam, Jan 8, 2027, 18:00'),
      ]),
    );
  });

  it('reports a deleted rabbit', async () => {
    await renderScreen('EmergencyCard', { params: { rabbitId: RABBIT_ID } });

    expect(await screen.findByText('No longer here')).toBeOnTheScreen();
  });
});

describe('care sheet', () => {
  it('shares as a PDF', async () => {
    const { fakes } = await renderScreen('CareSheet', {
      records: { rabbits, reminders: [buildReminder()] },
    });

    await pressButton('Share as PDF');

    await waitFor(() =>
      expect(fakes.sharing.pdfs).toEqual([
        { title: 'Care sheet for Burrow', html: expect.stringContaining('Breakfast') },
      ]),
    );
  });

  it('offers to add the first rabbit', async () => {
    await renderScreen('CareSheet');

    expect(await screen.findByRole('button', { name: 'Add rabbit' })).toBeOnTheScreen();
  });
});
