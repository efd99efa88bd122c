import { ApiError } from '@/lib/api/api-error';
import type { SharingService } from '@/lib/services/sharing-service';

function downloadBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Downloads instead of sharing. A PDF downloads as its HTML, which the browser can print. */
export const browserSharingService: SharingService = {
  shareText: async (text) => downloadBlob('Hayloft.txt', new Blob([text])),
  sharePdf: async (title, html) => downloadBlob(`${title}.html`, new Blob([html])),
  async shareZip(title, { url, headers }) {
    const response = await fetch(url, { headers }).catch(() => null);
    if (!response?.ok)
      throw new ApiError({ kind: 'unreachable', message: `Cannot download ${url}` });
    downloadBlob(`${title}.zip`, await response.blob());
  },
};
