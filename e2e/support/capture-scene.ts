import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const OUTPUT_DIRECTORY = 'build/screenshots';
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

async function saveStableScreenshot(page: Page, path: string) {
  let previousImage = await page.screenshot({ animations: 'disabled' });
  await expect(async () => {
    const image = await page.screenshot({ animations: 'disabled', path });
    const isStable = image.equals(previousImage);
    previousImage = image;
    expect(isStable, `${path} is still changing`).toBe(true);
  }).toPass({ intervals: [50], timeout: 30_000 });
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

/** Saves the page in both themes at both widths, and checks its accessibility in both themes. */
export async function captureScene(page: Page, name: string) {
  await page.mouse.move(0, 0);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await saveStableScreenshot(
        page,
        `${OUTPUT_DIRECTORY}/${name}-${colorScheme}-${viewport.width}.png`,
      );
    }
    expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}
