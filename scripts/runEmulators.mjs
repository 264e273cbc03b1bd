// Usage: node scripts/runEmulators.mjs dev|test COMMAND
// Builds the dev functions, starts the Auth, Firestore and Functions emulators, runs the shell command
// COMMAND and stops them. `dev` and `test` use different ports, so both can run at once.
import { spawnSync } from 'node:child_process';

import { buildSync } from 'esbuild';

const [profile, command] = process.argv.slice(2);
if (!['dev', 'test'].includes(profile) || !command) {
  throw new Error(`Expected the arguments "dev|test COMMAND", got "${process.argv.slice(2).join(' ')}"`);
}

buildSync({
  entryPoints: ['dev/functions/index.ts'],
  outfile: 'dev/functions/dist/index.js',
  bundle: true,
  platform: 'node',
  packages: 'external',
});

// Ctrl+C reaches the CLI too; this process waits until the CLI has stopped the emulators.
process.on('SIGINT', () => undefined);

// Other verbosities print a line for every request. The CLI writes the full log to firebase-debug.log.
const options = [
  ...['--only', 'auth,firestore,functions'],
  ...['--config', `firebase.${profile}.json`],
  ...['--project', `demo-fieldstop-${profile}`],
  ...['--log-verbosity', 'SILENT'],
];
const { status, error } = spawnSync('firebase', ['emulators:exec', ...options, command], {
  stdio: 'inherit',
  env: { ...process.env, METADATA_SERVER_DETECTION: 'none', NO_UPDATE_NOTIFIER: '1' },
});
if (error) throw new Error('Could not run "firebase". Install the Firebase CLI and Java.', { cause: error });
process.exitCode = status ?? 1;
