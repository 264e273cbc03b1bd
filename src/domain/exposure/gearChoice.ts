import type { AssistantInputs } from '@/types/assistant';
import type { GearItem } from '@/types/gear';

import { hasFixedLens, isMountCompatible, type FocalRange } from '../gear/optics';

const MARKED_FOCAL_LENGTHS_MM = [
  8, 10, 12, 14, 16, 18, 20, 24, 28, 35, 40, 50, 60, 70, 85, 100, 120, 135, 150, 200, 250, 300, 350, 400, 500,
  600, 700, 800,
];

export type GearChoice = Pick<AssistantInputs, 'bodyId' | 'lensId' | 'support'>;

interface AssistantGear {
  bodies: GearItem[];
  /** Lenses that fit `body` come first. */
  lenses: GearItem[];
  body: GearItem | undefined;
  /** Undefined for a fixed-lens body. */
  lens: GearItem | undefined;
  ownedNdStops: number[];
}

/** Falls back to the first body, and to the first lens that fits it, where `choice` names no owned item. */
export function resolveGearChoice(
  inventory: readonly GearItem[],
  choice: Omit<GearChoice, 'support'>,
): AssistantGear {
  const items = [...inventory].sort((left, right) => left.createdAt - right.createdAt);
  const bodies = items.filter(({ kind }) => kind === 'body');
  const body = bodies.find(({ id }) => id === choice.bodyId) ?? bodies[0];
  const fitsBody = (lens: GearItem) => !body || isMountCompatible(body, lens);
  const lenses = items
    .filter(({ kind }) => kind === 'lens')
    .sort((left, right) => Number(fitsBody(right)) - Number(fitsBody(left)));
  const lens =
    body && hasFixedLens(body)
      ? undefined
      : (lenses.find(({ id }) => id === choice.lensId) ?? lenses.find(fitsBody));
  return { bodies, lenses, body, lens, ownedNdStops: items.flatMap(({ ndStops }) => ndStops ?? []) };
}

/** Returns the ends of `range`, the usual marks between them, and `currentMm`, in ascending order. */
export function listFocalLengths(range: FocalRange | undefined, currentMm: number): number[] {
  const marksMm = range
    ? [
        range.minMm,
        range.maxMm,
        ...MARKED_FOCAL_LENGTHS_MM.filter((mm) => mm > range.minMm && mm < range.maxMm),
      ]
    : MARKED_FOCAL_LENGTHS_MM;
  return [...new Set([...marksMm, currentMm])].sort((left, right) => left - right);
}
