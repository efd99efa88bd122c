import { screen } from '@testing-library/react-native';

import { buildVetRecord } from '@/dev/testing/factories';
import { chooseOption, fillField, pressButton } from '@/dev/testing/interactions';
import type { TestApp } from '@/dev/testing/test-app';
import { renderVetRecordForm, saveVetRecord } from '@/dev/testing/vet-record-form';
import { buildFormValues, getDraftStore } from '@/dev/testing/vet-records';

describe('VetRecordFormScreen', () => {
  it('saves a visit dated today with a clinic from the vet contacts', async () => {
    const app = await renderVetRecordForm();

    await pressButton('Harbor Vets');

    expect(await saveVetRecord(app)).toMatchObject([{ date: '2027-01-09', clinic: 'Harbor Vets' }]);
  });

  it('completes a diagnosis from the suggestions', async () => {
    const app = await renderVetRecordForm();

    await pressButton('Add diagnosis');
    await fillField('Diagnosis', 'podo');
    await pressButton('Pododermatitis');

    expect(await saveVetRecord(app)).toMatchObject([{ diagnoses: ['Pododermatitis'] }]);
  });

  it('saves a medication that is still being edited', async () => {
    const app = await renderVetRecordForm();

    await pressButton('Add medication');
    await fillField('Medicine', 'Cisapride');
    await fillField('Dose', '0.5 ml');

    expect(await saveVetRecord(app)).toMatchObject([
      { medications: [{ name: 'Cisapride', dose: '0.5 ml' }] },
    ]);
  });

  it('asks for the name of a medication that has only a dose', async () => {
    await renderVetRecordForm();

    await pressButton('Add medication');
    await fillField('Dose', '0.5 ml');
    await pressButton('Save');

    expect(await screen.findByText('Enter the medicine’s name.')).toBeOnTheScreen();
  });

  it('stores imperial vitals as grams and Celsius', async () => {
    const app = await renderVetRecordForm({
      account: { weightUnit: 'lbOz', temperatureUnit: 'fahrenheit' },
    });

    await pressButton('Vitals');
    await fillField('Pounds', '4');
    await fillField('Ounces', '6');
    await fillField('Temperature', '101.3');

    expect(await saveVetRecord(app)).toMatchObject([
      { vitals: { weightGrams: 1984, tempC: 38.5 } },
    ]);
  });

  it('expands a collapsed section that holds an invalid value', async () => {
    await renderVetRecordForm();
    await pressButton('Vitals');
    await fillField('Weight', '50');
    await pressButton('Vitals');

    await pressButton('Save');

    expect(await screen.findByText('Enter a weight between 100 g and 12,000 g.')).toBeOnTheScreen();
  });

  it('keeps the stored weight when only the notes are edited in pounds', async () => {
    const record = buildVetRecord({ vitals: { weightGrams: 1034 } });
    const app = await renderVetRecordForm({ record, account: { weightUnit: 'lbOz' } });

    await fillField('Notes', 'Calm');

    expect(await saveVetRecord(app)).toMatchObject([
      { notes: 'Calm', vitals: { weightGrams: 1034 } },
    ]);
  });

  it('offers a checkup reminder once a follow-up date is set', async () => {
    await renderVetRecordForm();

    await pressButton('Follow-up');
    await chooseOption('1 week');

    expect(
      await screen.findByRole('button', { name: 'Set reminder for the checkup' }),
    ).toBeOnTheScreen();
  });
});

describe('vet record draft', () => {
  const storeDraft = (app: TestApp) =>
    getDraftStore(app).writeDraft(buildFormValues({ reason: 'Drooling' }));

  it('is stored as the user types', async () => {
    const app = await renderVetRecordForm();

    await fillField('Reason', 'Drooling');

    expect(await getDraftStore(app).readDraft()).toMatchObject({ reason: 'Drooling' });
  });

  it('is restored when the form opens', async () => {
    await renderVetRecordForm({ beforeRender: storeDraft });

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Drooling');
  });

  it('is removed by a save', async () => {
    const app = await renderVetRecordForm({ beforeRender: storeDraft });

    await saveVetRecord(app);

    expect(await getDraftStore(app).readDraft()).toBeNull();
  });

  it('is removed when the user agrees to discard it', async () => {
    const app = await renderVetRecordForm({ beforeRender: storeDraft });

    await pressButton('Close');
    await pressButton('Discard');

    expect(await getDraftStore(app).readDraft()).toBeNull();
  });
});
