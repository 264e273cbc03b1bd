import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';

import { createDeviceSyncBackend } from '../createDeviceSyncBackend';

jest.mock('@react-native-async-storage/async-storage', () => ({ name: 'AsyncStorage' }));
jest.mock('firebase/app', () => ({ initializeApp: jest.fn(() => 'app') }));
jest.mock('firebase/auth', () => ({
  initializeAuth: jest.fn(),
  getReactNativePersistence: (storage: unknown) => ({ storage }),
}));
jest.mock('firebase/functions', () => ({ getFunctions: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'api-key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'project-id';
});

it.each(['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_FIREBASE_PROJECT_ID'])(
  'is not configured without %s',
  (name) => {
    process.env[name] = '';

    expect(createDeviceSyncBackend().isConfigured).toBe(false);
  },
);

it('does not start Firebase when it is created', () => {
  expect(createDeviceSyncBackend().isConfigured).toBe(true);
  expect(initializeApp).not.toHaveBeenCalled();
});

it('connects to the configured project', async () => {
  await createDeviceSyncBackend().loadClient();

  expect(initializeApp).toHaveBeenCalledWith({ apiKey: 'api-key', projectId: 'project-id' });
});

it('keeps the session in AsyncStorage', async () => {
  await createDeviceSyncBackend().loadClient();

  expect(initializeAuth).toHaveBeenCalledWith('app', { persistence: { storage: AsyncStorage } });
});
