import { MemoryFile } from '../../../../dev/fakes/MemoryFile';
import { computeFingerprint } from '../computeFingerprint';

const TAKEN_AT = '2027-08-02T19:48:05';
const createBytes = () => Uint8Array.from({ length: 100_000 }, (_, index) => index % 251);
const computeFromBytes = (bytes: Uint8Array, takenAt = TAKEN_AT) =>
  computeFingerprint(new MemoryFile(bytes), takenAt);

it("is equal for a copy whose header Android's picker redacted", async () => {
  expect(await computeFromBytes(createBytes().fill(0, 200, 400))).toBe(await computeFromBytes(createBytes()));
});

it('differs for frames of one burst with the same length', async () => {
  expect(await computeFromBytes(createBytes().fill(7, 1000))).not.toBe(await computeFromBytes(createBytes()));
});

it('differs for another capture time', async () => {
  expect(await computeFromBytes(createBytes(), '2027-08-02T19:48:06')).not.toBe(
    await computeFromBytes(createBytes()),
  );
});

it('covers the whole of a tiny file', async () => {
  expect(await computeFromBytes(Uint8Array.of(1, 2, 3))).not.toBe(
    await computeFromBytes(Uint8Array.of(0, 2, 3)),
  );
});
