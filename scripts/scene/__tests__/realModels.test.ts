import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { encode } from 'jpeg-js';

import { SCENE_IMAGE_SIZE } from '@/domain/scene/types';

import { MODEL_PATHS } from '../../../dev/scene/modelFiles';
import { drawMoonImage, PUPPY_PHOTO_PATH } from '../../../test/fixtures/scenes';

function encodeMoonJpeg(): Uint8Array {
  const { pixels } = drawMoonImage();
  const data = Uint8Array.from(
    { length: (pixels.length / 3) * 4 },
    (_, index) => pixels[(index >> 2) * 3] ?? 0,
  );
  return encode({ width: SCENE_IMAGE_SIZE, height: SCENE_IMAGE_SIZE, data }, 90).data;
}

const runCommand = (directory: string) =>
  spawnSync(process.execPath, ['scripts/runScript.mjs', 'scripts/classifyScenes.ts', directory], {
    encoding: 'utf8',
  });

it.each([
  ['classifier', '6aecf177dc84a11dc5ea8f03df188039dded543fc7cd03f3b89a6541dbb37ee6'],
  ['faceDetector', '99bf9494d84f50acc6617d89873f71bf6635a841ea699c17cb3377f9507cfec3'],
] as const)('has the pinned SHA-256 for the %s', (name, expectedHash) => {
  const model = readFileSync(path.join('node_modules', MODEL_PATHS[name]));
  expect(createHash('sha256').update(model).digest('hex')).toBe(expectedHash);
});

describe('classify:scenes with the real models', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'scenes-'));
  let result: ReturnType<typeof runCommand>;

  beforeAll(() => {
    writeFileSync(path.join(directory, 'corrupt.jpg'), 'not a photo');
    writeFileSync(path.join(directory, 'disc, full.JPG'), encodeMoonJpeg());
    copyFileSync(PUPPY_PHOTO_PATH, path.join(directory, 'example.jpg'));
    result = runCommand(directory);
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  it('classifies a photograph', () => {
    expect(result.stdout).toMatch(/^example\.jpg,pet,0\.[5-9]\d\d$/m);
  });

  it('finds the Moon, which the classifier has no class for', () => {
    expect(result.stdout).toMatch(/^"disc, full\.JPG",moon,0\.[5-9]\d\d$/m);
  });

  it('names an unreadable file and exits with 1', () => {
    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('corrupt.jpg: ') });
  });

  it('rejects a missing directory', () => {
    expect(runCommand(path.join(directory, 'missing')).stderr).toContain('must be an existing directory');
  });
});
