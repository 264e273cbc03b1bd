import * as SecureStore from 'expo-secure-store';

import { createDeviceSecureStorage } from '../createDeviceSecureStorage';

jest.mock('expo-secure-store');

const MAX_VALUE_BYTES = 2048;
const LONG_VALUE = 'a1'.repeat(3000);
const keychain = new Map<string, string>();
let remainingWriteCount: number;

beforeEach(() => {
  keychain.clear();
  remainingWriteCount = Infinity;
  jest.mocked(SecureStore.getItemAsync).mockImplementation(async (key) => keychain.get(key) ?? null);
  jest.mocked(SecureStore.deleteItemAsync).mockImplementation(async (key) => void keychain.delete(key));
  jest.mocked(SecureStore.setItemAsync).mockImplementation(async (key, value) => {
    remainingWriteCount -= 1;
    if (remainingWriteCount < 0 || value.length > MAX_VALUE_BYTES)
      throw new Error(`Cannot store key "${key}"`);
    keychain.set(key, value);
  });
});

it('stores a value above the keychain size limit', async () => {
  await createDeviceSecureStorage().setItem('token', LONG_VALUE);
  expect(await createDeviceSecureStorage().getItem('token')).toBe(LONG_VALUE);
});

it('keeps the previous value when a write is interrupted', async () => {
  const storage = createDeviceSecureStorage();
  await storage.setItem('token', 'previous');
  remainingWriteCount = 2;
  await expect(storage.setItem('token', LONG_VALUE)).rejects.toThrow('Cannot store');
  expect(await storage.getItem('token')).toBe('previous');
});

it('leaves no chunk of a replaced value', async () => {
  const storage = createDeviceSecureStorage();
  await storage.setItem('token', LONG_VALUE);
  await storage.setItem('token', 'short');
  expect([...keychain.values()].join()).not.toContain('a1');
});
