// Usage: node scripts/runScript.mjs SCRIPT.ts [ARGUMENTS...]
import { runBundled } from './runBundled.mjs';

const [entryPath, ...scriptArguments] = process.argv.slice(2);
process.exitCode = runBundled(entryPath, { scriptArguments });
