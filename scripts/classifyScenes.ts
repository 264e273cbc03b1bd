// Usage: npm run --silent classify:scenes -- DIRECTORY
// Prints `file,label,confidence` for each JPEG in DIRECTORY and its subdirectories.
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { unparse } from 'papaparse';

import { classifyFile } from './scene/classifyFile';
import { createNodeSceneRuntime } from './scene/createNodeSceneRuntime';

function reportError(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function classifyDirectory(directory: string): Promise<void> {
  const runtime = createNodeSceneRuntime();
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.jpe?g$/i.test(fileName))
    .sort();
  if (fileNames.length === 0) reportError(`No .jpg or .jpeg file in ${directory}`);
  for (const fileName of fileNames) {
    try {
      const [{ label, confidence }] = await classifyFile(runtime, path.join(directory, fileName));
      console.log(unparse([[fileName, label, confidence.toFixed(3)]], { escapeFormulae: true }));
    } catch (error) {
      reportError(`${fileName}: ${String(error)}`);
    }
  }
}

const directory = process.argv[2];
if (directory && statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
  void classifyDirectory(directory);
} else {
  reportError(
    `DIRECTORY must be an existing directory, got ${directory}: npm run classify:scenes -- DIRECTORY`,
  );
}
