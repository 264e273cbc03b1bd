import { IMAGENET_GROUPS } from '../imageNetGroups';
import { INDICATOR_CLASSES } from '../indicatorClasses';
import { parseClassIndexes, scoreClasses, scoreIndicators } from '../scoreClasses';

function createLogits(logitsByClass: Record<number, number>): Uint8Array {
  return Uint8Array.from({ length: 1001 }, (_, classIndex) => logitsByClass[classIndex] ?? 60);
}

function getTopLabel(logitsByClass: Record<number, number>): string | undefined {
  return Object.entries(scoreClasses(createLogits(logitsByClass))).sort(
    (left, right) => right[1] - left[1],
  )[0]?.[0];
}

describe('scoreClasses', () => {
  it('assigns a class to at most one group', () => {
    const classIndexes = Object.values(IMAGENET_GROUPS).flatMap(({ classes }) => parseClassIndexes(classes));
    expect(new Set(classIndexes).size).toBe(classIndexes.length);
  });

  it.each([
    ['golden retriever', 208, 'pet'],
    ['red fox', 278, 'wildlife'],
    ['bee', 310, 'macro'],
    ['church', 498, 'architecture'],
    ['sports car', 818, 'vehicle'],
    ['crash helmet', 519, 'vehicle'],
    ['bathing cap', 434, 'sport'],
    ['pizza', 964, 'food'],
    ['valley', 980, 'landscape'],
    ['ballplayer', 982, 'sport'],
    ['groom', 983, 'portrait'],
  ])('maps %s (%i) to %s', (_name, classIndex, expectedLabel) => {
    expect(getTopLabel({ [classIndex]: 230 })).toBe(expectedLabel);
  });

  it('prefers several plausible classes of one label to one stronger class', () => {
    expect(getTopLabel({ 498: 190, 971: 175, 976: 175, 979: 175, 980: 175 })).toBe('landscape');
  });

  it('rejects the output of another model', () => {
    expect(() => scoreClasses(new Uint8Array(1000))).toThrow('1001 values, got 1000');
  });
});

describe('scoreIndicators', () => {
  const scoreMoon = (classes: string, logit: number) => {
    const entries = parseClassIndexes(classes).map((classIndex) => [classIndex, logit]);
    return scoreIndicators(createLogits(Object.fromEntries(entries))).moon ?? NaN;
  };

  it('is 0 for every label with uniform logits', () => {
    expect(new Set(Object.values(scoreIndicators(createLogits({}))))).toEqual(new Set([0]));
  });

  it('is higher for many plausible positive classes than for a certain golf ball', () => {
    expect(scoreMoon(INDICATOR_CLASSES.moon.positive, 100)).toBeGreaterThan(scoreMoon('575', 230));
  });

  it('is below 0 when the negative classes are plausible', () => {
    expect(scoreMoon(INDICATOR_CLASSES.moon.negative, 100)).toBeLessThan(0);
  });
});
