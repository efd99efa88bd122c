import { LIMITS } from '@/lib/api/generated/limits';
import { listAttachments, toAttachmentFields } from '@/lib/vet-records/attachments';

describe('toAttachmentFields', () => {
  it('keeps each page of text with its attachment', () => {
    const attachments = [
      { key: 'radiograph', lines: [] },
      { key: 'invoice', lines: ['Invoice 1', 'Total 20.00'] },
      { key: 'wound', lines: [] },
      { key: 'label', lines: ['Meloxicam'] },
    ];

    expect(listAttachments(toAttachmentFields(attachments))).toEqual(attachments);
  });

  it('stores no text when no attachment has any', () => {
    expect(
      toAttachmentFields([
        { key: 'a', lines: [] },
        { key: 'b', lines: [] },
      ]).ocrText,
    ).toBeNull();
  });

  it('truncates the text at its limit', () => {
    const { maxLength } = LIMITS.VetRecordCreate.ocrText;

    const { ocrText } = toAttachmentFields([{ key: 'a', lines: ['x'.repeat(maxLength + 1)] }]);

    expect(ocrText).toHaveLength(maxLength);
  });
});
