import { text } from 'node:stream/consumers';

import { OUTPUT_DIRECTORY } from '@/e2e/support/capture-scene';
import type { Phone } from '@/e2e/support/phone';

// US Letter, which expo-print uses by default, at 96 pixels per inch.
const PAGE_SIZE = { width: 816, height: 1056 };

/** Presses a share button and returns what the preview downloads in place of the share sheet. */
export async function readSharedFile(phone: Phone, buttonName: string) {
  const download = phone.page.waitForEvent('download');
  await phone.pressButton(buttonName);
  return text(await (await download).createReadStream());
}

/** Shares the report on screen, and saves it as a PDF and as an unpaginated PNG. */
export async function captureReport(phone: Phone, name: string) {
  const html = await readSharedFile(phone, 'Share as PDF');
  const page = await phone.page.context().newPage();
  await page.setViewportSize(PAGE_SIZE);
  await page.setContent(html);
  await page.pdf({ path: `${OUTPUT_DIRECTORY}/${name}.pdf` });
  await page.addStyleTag({ content: 'body { padding: 14mm; }' });
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, fullPage: true });
  await page.close();
}
