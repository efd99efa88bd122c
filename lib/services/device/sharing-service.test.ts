import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceSharingService } from '@/lib/services/device/sharing-service';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a PDF under its title, without path separators', async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.create();
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri });

  await deviceSharingService.sharePdf('Salt/Pepper care sheet', '<p></p>');

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/shared\/Salt-Pepper-care-sheet\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
