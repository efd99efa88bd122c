import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';

function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeOption =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(
  `expo export --platform ios --platform android --source-maps ${bytecodeOption} --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.hayloft.test' },
  },
);

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);
  assert(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts`);
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
    `The ${platform} bundle contains modules from dev/`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
