import { drawSceneImage } from '../../../../test/fixtures/scenes';
import { detectFace } from '../detectFace';

function createDetector(anchorIndex: number, box: number[]) {
  const boxes = new Float32Array(2304 * 16);
  boxes.set(box, anchorIndex * 16);
  const logits = new Float32Array(2304).fill(-10);
  logits[anchorIndex] = 0;
  return { run: jest.fn(async (_input: Uint8Array | Float32Array) => [boxes.buffer, logits.buffer]) };
}

describe('detectFace', () => {
  it('letterboxes a wide photo into values from -1 to 1', async () => {
    const detector = createDetector(0, []);
    await detectFace(
      detector,
      drawSceneImage(() => 255, 2),
    );
    const input = detector.run.mock.calls[0]?.[0];
    expect([47, 48, 143, 144].map((row) => input?.[row * 192 * 3])).toEqual([-1, 1, 1, -1]);
  });

  it('returns the best anchor in fractions of the photo', async () => {
    const detector = createDetector(24 * 48 + 12, [-2, -2, 48, 48]);
    expect(
      await detectFace(
        detector,
        drawSceneImage(() => 0, 2),
      ),
    ).toEqual({
      probability: 0.5,
      centerX: 0.25,
      centerY: 0.5,
      width: 0.25,
      height: 0.5,
    });
  });
});
