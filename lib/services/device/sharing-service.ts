import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { ApiError } from '@/lib/api/api-error';
import {
  deleteTemporaryDirectory,
  openTemporaryDirectory,
} from '@/lib/services/device/temporary-files';
import type { SharingService } from '@/lib/services/sharing-service';

// iOS ignores the document's `@page` margin. The unit is points.
const IOS_PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Deletes the previously shared file, so exports do not accumulate in the cache directory. */
function prepareOutputFile(title: string, extension: string): File {
  deleteTemporaryDirectory('shared');
  return new File(
    openTemporaryDirectory('shared'),
    `${title.replace(/[\s"#%*/:<>?[\\\]^`{|}]+/g, '-')}.${extension}`,
  );
}

export const deviceSharingService: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async sharePdf(title, html) {
    const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    const outputFile = prepareOutputFile(title, 'pdf');
    await new File(uri).move(outputFile);
    await shareAsync(outputFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareZip(title, { url, headers }) {
    const outputFile = prepareOutputFile(title, 'zip');
    await File.downloadFileAsync(url, outputFile, { headers }).catch(({ message }: Error) => {
      throw new ApiError({ kind: 'unreachable', message });
    });
    await shareAsync(outputFile.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  },
};
