import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import devConfig from '../../firebase.dev.json';
import testConfig from '../../firebase.test.json';

interface EmulatorOptions {
  /** The argument of scripts/runEmulators.mjs. */
  profile: 'dev' | 'test';
  host: string;
  persistence: Persistence;
  /** Distinguishes the installations of one process. */
  appName: string;
}

export function connectToEmulators({ profile, host, persistence, appName }: EmulatorOptions) {
  const { emulators } = profile === 'dev' ? devConfig : testConfig;
  const app = initializeApp({ projectId: `demo-fieldstop-${profile}`, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${host}:${emulators.auth.port}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, host, emulators.functions.port);
  return { app, auth, functions };
}
