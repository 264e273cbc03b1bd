// Classifies DATA_DIRECTORY/scenes/<label>/*.jpg. The weights were fitted on the stylised set, so on that set
// this is a regression check, not an estimate of the accuracy on new photos.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { MIN_CONFIDENCE } from '@/domain/scene/rankLabels';
import { SCENE_LABELS, type SceneLabel } from '@/domain/scene/sceneLabels';

import { classifyFile } from '../scene/classifyFile';
import { createNodeSceneRuntime } from '../scene/createNodeSceneRuntime';

/** The results on the stylised set less one photo, since WebAssembly kernels can round differently on another CPU. */
const MIN_ACCURACY = 0.94;
const MIN_PRECISION = 0.97;

interface Result {
  expectedLabel: SceneLabel;
  isCorrect: boolean;
  isInTopThree: boolean;
  isConfident: boolean;
}

function reportRate(
  name: string,
  results: Result[],
  field: Exclude<keyof Result, 'expectedLabel'>,
  minimum = 0,
) {
  const matchCount = results.filter((result) => result[field]).length;
  const rate = matchCount / results.length;
  const isRegression = minimum > 0 && !(rate >= minimum);
  const figures =
    results.length === 0 ? 'no photos' : `${matchCount}/${results.length} ${(100 * rate).toFixed(1)} %`;
  console.log(
    `  ${name.padEnd(32)} ${figures}${isRegression ? `  REGRESSION (at least ${100 * minimum} %)` : ''}`,
  );
  if (isRegression) process.exitCode = 1;
}

async function evaluateScenes(sceneDirectory: string): Promise<void> {
  const runtime = createNodeSceneRuntime();
  const results: Result[] = [];
  for (const expectedLabel of SCENE_LABELS) {
    const fileNames = readdirSync(path.join(sceneDirectory, expectedLabel)).filter((fileName) =>
      fileName.endsWith('.jpg'),
    );
    for (const fileName of fileNames) {
      const candidates = await classifyFile(runtime, path.join(sceneDirectory, expectedLabel, fileName));
      results.push({
        expectedLabel,
        isCorrect: candidates[0].label === expectedLabel,
        isInTopThree: candidates.slice(0, 3).some(({ label }) => label === expectedLabel),
        isConfident: candidates[0].confidence >= MIN_CONFIDENCE,
      });
    }
  }

  console.log('All photos (regression check; the stylised set is tuning data)');
  for (const label of SCENE_LABELS) {
    reportRate(
      label,
      results.filter(({ expectedLabel }) => expectedLabel === label),
      'isCorrect',
    );
  }
  const confidentResults = results.filter(({ isConfident }) => isConfident);
  reportRate('Top-1 accuracy', results, 'isCorrect', MIN_ACCURACY);
  reportRate('Top-3 accuracy', results, 'isInTopThree');
  reportRate(`Confidence >= ${MIN_CONFIDENCE}`, results, 'isConfident');
  reportRate(`Precision at confidence >= ${MIN_CONFIDENCE}`, confidentResults, 'isCorrect', MIN_PRECISION);
}

void evaluateScenes(path.join(process.argv[2] ?? '', 'scenes'));
