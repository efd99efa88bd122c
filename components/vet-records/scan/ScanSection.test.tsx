import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildVetRecord, HOUSEHOLD_ID, RABBIT_ID, TIME_ZONE } from '@/dev/testing/factories';
import { chooseOption, pressButton } from '@/dev/testing/interactions';
import { renderVetRecordForm, saveVetRecord } from '@/dev/testing/vet-record-form';
import { buildFormValues, getDraftStore } from '@/dev/testing/vet-records';
import { ApiError } from '@/lib/api/api-error';
import { buildDraftId } from '@/lib/vet-records/draft';

async function chooseTarget(label: string) {
  await pressButton(/^Field to fill/);
  await chooseOption(label);
}

describe('ScanSection', () => {
  it('fills no field until a line is tapped', async () => {
    const app = await renderVetRecordForm();

    await pressButton('Scan document');
    await screen.findByRole('button', { name: 'Dx: Molar spurs' });

    expect(await saveVetRecord(app)).toMatchObject([
      {
        date: '2027-01-09',
        clinic: null,
        diagnoses: [],
        medications: [],
        ocrText: app.fakes.ocr.lines.join('\n'),
      },
    ]);
  });

  it('appends a tapped line to the diagnoses', async () => {
    const app = await renderVetRecordForm({ record: buildVetRecord({ diagnoses: ['Ileus'] }) });
    await pressButton('Scan document');

    await pressButton('Dx: Molar spurs');

    expect(await saveVetRecord(app)).toMatchObject([{ diagnoses: ['Ileus', 'Molar spurs'] }]);
  });

  it('restores the replaced text on Undo', async () => {
    await renderVetRecordForm({ record: buildVetRecord({ clinic: 'Oakridge' }) });
    await pressButton('Scan document');
    await chooseTarget('Clinic');
    await pressButton('Meadow Lane Vets');

    await pressButton('Undo');

    expect(screen.getByLabelText('Clinic')).toHaveDisplayValue('Oakridge');
  });

  it('lets the user choose the reading of an ambiguous date', async () => {
    const app = await renderVetRecordForm();
    await pressButton('Scan document');
    await chooseTarget('Visit date');

    await pressButton('Date: 03/01/2027');
    await pressButton('Jan 3, 2027');

    expect(await saveVetRecord(app)).toMatchObject([{ date: '2027-01-03' }]);
  });

  it('keeps an image in which no text is found', async () => {
    const app = await renderVetRecordForm();
    app.fakes.ocr.lines = [];

    await pressButton('Scan document');
    await screen.findByText('No text found');

    expect(await saveVetRecord(app)).toMatchObject([{ attachmentKeys: [expect.any(String)] }]);
  });

  it('recognizes the text on a retry after a connection failure', async () => {
    const { fakes } = await renderVetRecordForm();
    fakes.ocr.error = new ApiError({ kind: 'unreachable', message: 'Network Error' });
    await pressButton('Scan document');
    await screen.findByText(/needs a connection/);
    fakes.ocr.error = null;

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Dx: Molar spurs' })).toBeOnTheScreen();
  });

  it('stops offering a scan at 10 attachments', async () => {
    const { fakes } = await renderVetRecordForm();
    fakes.imagePicker.images = range(12).map((index) => ({
      uri: `file:///${index}.jpg`,
      exif: null,
    }));

    await pressButton('Library');

    expect(await screen.findByText('10 of 10 attachments')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Scan document' })).not.toBeOnTheScreen();
  });

  it('removes the recognized text with its attachment', async () => {
    const record = buildVetRecord({
      attachmentKeys: ['first', 'second'],
      ocrText: 'Invoice\n---\nLabel',
    });
    const app = await renderVetRecordForm({ record });

    await pressButton('Remove attachment');

    expect(await saveVetRecord(app)).toMatchObject([
      { attachmentKeys: ['second'], ocrText: 'Label' },
    ]);
  });

  it('adds the camera result that Android held during a restart to the draft', async () => {
    const app = await renderVetRecordForm({
      async beforeRender(previousLaunch) {
        const { services, fakes } = previousLaunch;
        await getDraftStore(previousLaunch).writeDraft(buildFormValues({ reason: 'Drooling' }));
        jest.spyOn(fakes.imagePicker, 'pickImages').mockReturnValue(new Promise(() => {}));
        const requestId = buildDraftId({ rabbitId: RABBIT_ID });
        void services.media.importImages(
          { requestId, householdId: HOUSEHOLD_ID, timeZone: TIME_ZONE },
          'camera',
          1,
        );
        fakes.imagePicker.pendingImages = [{ uri: 'file:///pending.jpg', exif: null }];
      },
    });

    await screen.findByText('1 of 10 attachments');

    expect(await saveVetRecord(app)).toMatchObject([
      { reason: 'Drooling', attachmentKeys: [expect.any(String)] },
    ]);
  });
});
