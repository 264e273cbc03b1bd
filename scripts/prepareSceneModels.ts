// Copies the scene models and the LiteRT.js runtime to dev/public, from where the browser preview loads them.
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { MODEL_PATHS, PUBLIC_DIRECTORY_NAME, WASM_DIRECTORY } from '../dev/scene/modelFiles';

// LiteRT.js picks the first pair where the browser supports relaxed SIMD, and the second otherwise.
const RUNTIME_FILE_NAMES = [
  'litert_wasm_internal.js',
  'litert_wasm_internal.wasm',
  'litert_wasm_compat_internal.js',
  'litert_wasm_compat_internal.wasm',
];

const outputDirectory = path.join('dev', 'public', PUBLIC_DIRECTORY_NAME);
mkdirSync(outputDirectory, { recursive: true });
for (const fileName of RUNTIME_FILE_NAMES) {
  copyFileSync(path.join('node_modules', WASM_DIRECTORY, fileName), path.join(outputDirectory, fileName));
}
for (const [name, modelPath] of Object.entries(MODEL_PATHS)) {
  copyFileSync(path.join('node_modules', modelPath), path.join(outputDirectory, `${name}.tflite`));
}
