import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import { decode } from 'jpeg-js';

import { readPhotoMetadata } from '@/domain/metadata/readPhotoMetadata';
import { cacheModels } from '@/domain/scene/cacheModels';
import type { SceneImage, SceneRuntime } from '@/domain/scene/types';

import { MemoryFile } from '../../dev/fakes/MemoryFile';
import { loadLiteRtModel } from '../../dev/scene/loadLiteRtModel';
import { MODEL_PATHS, WASM_DIRECTORY } from '../../dev/scene/modelFiles';
import { createSceneImage } from './createSceneImage';

/** LiteRT.js expects a worker's `importScripts`, which leaves the Emscripten factory in `ModuleFactory`. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nglobalThis.ModuleFactory = ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__filename', '__dirname']);
  runScript(createRequire(scriptPath), scriptPath, path.dirname(scriptPath));
}

async function readImage(filePath: string): Promise<SceneImage> {
  const file = readFileSync(filePath);
  const { orientation } = await readPhotoMetadata(new MemoryFile(file));
  const image = decode(file, {
    useTArray: true,
    formatAsRGBA: false,
    maxMemoryUsageInMB: 2048,
  });
  return createSceneImage(image, orientation ?? 1);
}

/** The URIs that this runtime reads are paths of JPEG files. */
export function createNodeSceneRuntime(): SceneRuntime {
  Object.assign(globalThis, { self: globalThis, importScripts });
  const wasmDirectory = path.resolve('node_modules', WASM_DIRECTORY);
  return {
    readImage,
    loadModel: cacheModels((name) =>
      loadLiteRtModel(wasmDirectory, readFileSync(path.resolve('node_modules', MODEL_PATHS[name]))),
    ),
  };
}
