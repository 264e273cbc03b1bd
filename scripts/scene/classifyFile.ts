import { readFileSync } from 'node:fs';

import { readPhotoMetadata } from '@/domain/metadata/readPhotoMetadata';
import { analyzeScene } from '@/domain/scene/analyzeScene';
import type { SceneCandidate } from '@/domain/scene/rankLabels';
import type { SceneRuntime } from '@/domain/scene/types';

import { MemoryFile } from '../../dev/fakes/MemoryFile';

/** Runs the app's pipeline on the JPEG at `filePath` and returns its labels, the most likely first. */
export async function classifyFile(
  runtime: SceneRuntime,
  filePath: string,
): Promise<[SceneCandidate, ...SceneCandidate[]]> {
  const metadata = await readPhotoMetadata(new MemoryFile(readFileSync(filePath)));
  const { candidates, modelError } = await analyzeScene(runtime, filePath, metadata);
  const [topCandidate, ...otherCandidates] = candidates;
  if (!topCandidate) throw modelError;
  return [topCandidate, ...otherCandidates];
}
