import { decodeVersion, encodeVersion } from '../versionEncoding';
import { createGearVersion } from './createGearVersion';

const VERSION = createGearVersion('tripod', 100);

it('keeps fields that the schema does not know', () => {
  const record = VERSION.record && { ...VERSION.record, colour: 'black' };
  const version = { ...VERSION, record };

  expect(decodeVersion(encodeVersion(version))).toEqual({ version });
});

it.each([
  [{ collection: 'constructor' }, 'collection'],
  [{ id: 'a/b' }, 'id'],
  [{ id: 'bag' }, 'must equal those in payload'],
  [{ updatedAt: 101 }, 'must equal those in payload'],
  [{ updatedAt: 0.5 }, 'updatedAt'],
  [{ updatedAt: 8.64e15 }, 'updatedAt'],
  [{ schemaVersion: 2 }, 'schemaVersion'],
  [{ payload: '{' }, 'JSON'],
  [{ payload: 'null' }, 'schema'],
])('rejects %j with a message about "%s"', (overrides, expectedText) => {
  expect(decodeVersion({ ...encodeVersion(VERSION), ...overrides })).toEqual({
    problem: { reason: 'invalidRecord', message: expect.stringContaining(expectedText) },
  });
});
