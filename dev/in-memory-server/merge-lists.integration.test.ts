import { randomUUID } from 'node:crypto';

import { describeContract } from '@/dev/testing/contract';
import { listAttachments } from '@/lib/vet-records/attachments';

const [FIRST_KEY, SECOND_KEY, THIRD_KEY] = [randomUUID(), randomUUID(), randomUUID()];
const MELOXICAM = { id: randomUUID(), name: 'Meloxicam', dose: '0.5 ml', frequency: 'Daily' };
const CISAPRIDE = { id: randomUUID(), name: 'Cisapride', dose: '1 ml', frequency: 'Daily' };

describeContract('vet record lists', (fixture) => {
  it.each([
    {
      title: 'retains an attachment that another edit added',
      field: 'attachmentKeys',
      previous: [],
      stored: [FIRST_KEY],
      edited: [SECOND_KEY],
      expected: [SECOND_KEY, FIRST_KEY],
    },
    {
      title: 'applies the removals of both edits',
      field: 'attachmentKeys',
      previous: [FIRST_KEY, SECOND_KEY, THIRD_KEY],
      stored: [FIRST_KEY, SECOND_KEY],
      edited: [SECOND_KEY, THIRD_KEY],
      expected: [SECOND_KEY],
    },
    {
      title: 'adds nothing for a replayed edit',
      field: 'diagnoses',
      previous: [],
      stored: ['Molar spurs'],
      edited: ['Molar spurs'],
      expected: ['Molar spurs'],
    },
    {
      title: 'retains a dose that another edit changed',
      field: 'medications',
      previous: [MELOXICAM],
      stored: [{ ...MELOXICAM, dose: '0.3 ml' }],
      edited: [MELOXICAM, CISAPRIDE],
      expected: [CISAPRIDE, { ...MELOXICAM, dose: '0.3 ml' }],
    },
    {
      title: 'takes the later of two changes of one medication',
      field: 'medications',
      previous: [MELOXICAM],
      stored: [{ ...MELOXICAM, dose: '0.3 ml' }],
      edited: [{ ...MELOXICAM, dose: '0.4 ml' }],
      expected: [{ ...MELOXICAM, dose: '0.4 ml' }],
    },
  ])('$title', async ({ field, previous, stored, edited, expected }) => {
    const { body: record } = await fixture.createRecord('vetRecords', { [field]: stored });

    const { body } = await fixture.sendRequest('PATCH', `vet-records/${record.id}`, {
      [field]: edited,
      previousLists: { [field]: previous },
      updatedAt: fixture.formatServerTime(),
    });

    expect(body[field]).toEqual(expected);
  });

  it('orders the pages of ocrText like the merged attachments', async () => {
    const { body: record } = await fixture.createRecord('vetRecords', {
      attachmentKeys: [FIRST_KEY],
      ocrText: 'Invoice',
    });

    const { body } = await fixture.sendRequest('PATCH', `vet-records/${record.id}`, {
      attachmentKeys: [SECOND_KEY],
      ocrText: 'Label',
      previousLists: { attachmentKeys: [] },
      updatedAt: fixture.formatServerTime(),
    });

    expect(listAttachments(body)).toEqual([
      { key: SECOND_KEY, lines: ['Label'] },
      { key: FIRST_KEY, lines: ['Invoice'] },
    ]);
  });
});
