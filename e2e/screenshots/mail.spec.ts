import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { captureScene } from '@/e2e/support/capture-scene';
import { API_URL } from '@/e2e/support/environment';
import { expect, test } from '@/e2e/support/test';

test('mail', async ({ page }, { outputDir }) => {
  const pythonArguments = ['-m', 'dev.render_mail', outputDir, '--public-url', API_URL];
  execFileSync('poetry', ['run', 'python', ...pythonArguments], { cwd: 'server' });
  const fileNames = readdirSync(outputDir).filter((fileName) => fileName.endsWith('.html'));
  expect(fileNames).not.toEqual([]);

  for (const fileName of fileNames) {
    await page.goto(pathToFileURL(join(outputDir, fileName)).href);
    await captureScene(page, `mail-${basename(fileName, '.html')}`);
  }
});
