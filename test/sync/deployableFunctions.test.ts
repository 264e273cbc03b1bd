import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { createStoreVerifier } from '../../functions/src/purchases/createStoreVerifier';

describe('the deployable bundle', () => {
  beforeAll(() => {
    execSync('npm run build:functions', { stdio: 'pipe' });
  });

  it('exports exactly the four sync functions', () => {
    const output = execSync(`node --print "Object.keys(require('./functions')).sort().join()"`, {
      stdio: 'pipe',
    });

    expect(output.toString().trim()).toBe('activateSync,deleteCloudData,syncPull,syncPush');
  });

  it('contains no test verifier', () => {
    expect(readFileSync('functions/lib/index.js', 'utf8')).not.toMatch(/test-purchase|\/\/ (dev|test)\//);
  });
});

describe('the store verifier', () => {
  it.each([
    ['eyJhbGciOiJFUzI1NiJ9.e30.c2ln', {}, 'PRO_PRODUCT_ID'],
    ['eyJhbGciOiJFUzI1NiJ9.e30.c2ln', { PRO_PRODUCT_ID: 'pro' }, 'APP_STORE_BUNDLE_ID'],
    ['abcdef.AO-J1Ox', { PRO_PRODUCT_ID: 'pro' }, 'GOOGLE_PLAY_PACKAGE_NAME'],
  ])('refuses %s with the settings %j, naming %s', async (purchaseToken, settings, missingName) => {
    await expect(createStoreVerifier(settings)(purchaseToken)).rejects.toMatchObject({
      code: 'storeNotConfigured',
      message: expect.stringContaining(missingName),
    });
  });
});
