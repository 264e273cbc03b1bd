// Usage: node scripts/runScript.mjs scripts/checkReleaseBundles.ts EXPORT_DIRECTORY
// Checks the output of `expo export --source-maps` for iOS and Android.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** The Android bytecode size of MarZlog, the app on which this one is modelled. */
const MAX_ANDROID_BYTECODE_BYTES = 6_064_784;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\//;

const [exportDirectory = 'dist'] = process.argv.slice(2);

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8')) as Value;
}

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', { bundle: string }> }>(
  'metadata.json',
);

for (const platform of ['ios', 'android'] as const) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const byteCount = statSync(path.join(exportDirectory, bundle)).size;
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} source files`);

  if (!sources.includes('/src/registerApp.tsx')) {
    throw new Error(
      `The ${platform} source map lacks /src/registerApp.tsx, so its paths are not project-relative`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentSources.join(', ')}`);
  }
  if (platform === 'android' && bundle.endsWith('.hbc') && byteCount >= MAX_ANDROID_BYTECODE_BYTES) {
    throw new Error(`Android bytecode must be under ${MAX_ANDROID_BYTECODE_BYTES} bytes, got ${byteCount}`);
  }
}
