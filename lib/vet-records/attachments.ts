import { LIMITS } from '@/lib/api/generated/limits';
import type { VetRecord } from '@/lib/api/types';

export interface Attachment {
  key: string;
  /** Empty until text has been recognized. */
  lines: string[];
}

type AttachmentFields = Pick<VetRecord, 'attachmentKeys' | 'ocrText'>;

export const MAX_ATTACHMENT_COUNT = LIMITS.VetRecordCreate.attachmentKeys.maxItems;

// `ocrText` holds one page per attachment, in the order of `attachmentKeys`.
// A recognized line always has a letter or digit, so it cannot equal the separator.
const PAGE_SEPARATOR = '\n---\n';
const PAGE_SEPARATOR_PATTERN = /^---$/m;

export function listAttachments({ attachmentKeys, ocrText }: AttachmentFields): Attachment[] {
  const pages = ocrText?.split(PAGE_SEPARATOR_PATTERN) ?? [];
  return attachmentKeys.map((key, index) => ({
    key,
    lines: pages[index]?.split('\n').filter(Boolean) ?? [],
  }));
}

/** Truncates `ocrText` at its limit, so that a long document cannot block a save. */
export function toAttachmentFields(attachments: readonly Attachment[]): AttachmentFields {
  const pages = attachments.map(({ lines }) => lines.join('\n'));
  const text = pages.join(PAGE_SEPARATOR).slice(0, LIMITS.VetRecordCreate.ocrText.maxLength);
  return {
    attachmentKeys: attachments.map(({ key }) => key),
    ocrText: pages.some(Boolean) ? text.trim() : null,
  };
}
