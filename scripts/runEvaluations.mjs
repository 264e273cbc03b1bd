// Usage: npm run evaluate -- DATA_DIRECTORY [NAME...]
// Runs scripts/evaluations/*.evaluation.ts against third-party reference data kept outside the repository.
import { existsSync, readdirSync } from 'node:fs';

import { runBundled } from './runBundled.mjs';

const [dataDirectory, ...nameFilters] = process.argv.slice(2);
if (!dataDirectory) throw new Error('DATA_DIRECTORY is required: npm run evaluate -- DATA_DIRECTORY');

const fileNames = readdirSync('scripts/evaluations')
  .filter((fileName) => fileName.endsWith('.evaluation.ts'))
  .filter((fileName) => nameFilters.length === 0 || nameFilters.some((name) => fileName.includes(name)));

for (const fileName of fileNames) {
  console.log(`\n${fileName}`);
  if (!existsSync(dataDirectory)) {
    console.log(`Skipped: ${dataDirectory} does not exist`);
  } else if (runBundled(`scripts/evaluations/${fileName}`, { scriptArguments: [dataDirectory] }) !== 0) {
    process.exitCode = 1;
  }
}
