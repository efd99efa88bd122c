import { cpSync } from 'node:fs';
import path from 'node:path';

cpSync(
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  path.join(__dirname, 'public', 'canvaskit.wasm'),
);
