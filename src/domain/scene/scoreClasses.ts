import { IMAGENET_GROUPS } from './imageNetGroups';
import { INDICATOR_CLASSES } from './indicatorClasses';
import { SCENE_LABELS, type LabelWeights } from './sceneLabels';

const CLASS_COUNT = 1001;
/** Dequantises the classifier's uint8 logits. */
const LOGIT_SCALE = 0.07597499;
/** Above 1, so that many plausible classes of one label outweigh a single wrong class. */
const SOFTMAX_TEMPERATURE = 2;
/** Offsets ImageNet's imbalance: it has 118 dog breeds and 10 kinds of scenery. */
const CLASS_COUNT_EXPONENT = 0.8;

/** Expands '3-5 9' to [3, 4, 5, 9]. */
export function parseClassIndexes(classes: string): number[] {
  return classes.split(' ').flatMap((range) => {
    const [firstIndex = 0, lastIndex = firstIndex] = range.split('-').map(Number);
    return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
  });
}

/** Converts the classifier's quantised `logits` to label shares that sum to 1. Labels without a class get 0. */
export function scoreClasses(logits: Uint8Array): LabelWeights {
  if (logits.length !== CLASS_COUNT) {
    throw new RangeError(`logits must have ${CLASS_COUNT} values, got ${logits.length}`);
  }
  const getClassWeight = (classIndex: number) =>
    Math.exp(((logits[classIndex] ?? 0) * LOGIT_SCALE) / SOFTMAX_TEMPERATURE);
  const groups = Object.values(IMAGENET_GROUPS).map(({ shares, classes }) => {
    const classIndexes = parseClassIndexes(classes);
    const weight = classIndexes.reduce((sum, classIndex) => sum + getClassWeight(classIndex), 0);
    return { shares, classCount: classIndexes.length, weight };
  });

  const scores = SCENE_LABELS.map((label) => {
    const sumOverGroups = (field: 'weight' | 'classCount') =>
      groups.reduce((sum, group) => sum + group[field] * (group.shares[label] ?? 0), 0);
    const score = sumOverGroups('weight') / (sumOverGroups('classCount') + 1) ** CLASS_COUNT_EXPONENT;
    return { label, score };
  });
  const totalScore = scores.reduce((sum, { score }) => sum + score, 0);
  return Object.fromEntries(scores.map(({ label, score }) => [label, score / totalScore]));
}

function computeMeanLogit(logits: Uint8Array, classes: string): number {
  const classIndexes = parseClassIndexes(classes);
  const total = classIndexes.reduce((sum, classIndex) => sum + (logits[classIndex] ?? 0), 0);
  return (total * LOGIT_SCALE) / classIndexes.length;
}

/** Per label, the mean logit of its positive `INDICATOR_CLASSES` minus that of its negative ones. */
export function scoreIndicators(logits: Uint8Array): LabelWeights {
  return Object.fromEntries(
    Object.entries(INDICATOR_CLASSES).map(([label, { positive, negative }]) => [
      label,
      computeMeanLogit(logits, positive) - computeMeanLogit(logits, negative),
    ]),
  );
}
