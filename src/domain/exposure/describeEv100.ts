import type { Message } from '@/i18n/types';

/** In descending order of `minEv100`. */
const LIGHT_LEVELS = [
  { minEv100: 15.5, name: 'snowOrSand' },
  { minEv100: 14.5, name: 'fullSun' },
  { minEv100: 13.5, name: 'hazySun' },
  { minEv100: 12.5, name: 'brightCloud' },
  { minEv100: 11, name: 'shade' },
  { minEv100: 8.5, name: 'deepShade' },
  { minEv100: 6.5, name: 'brightInterior' },
  { minEv100: 4.5, name: 'homeInterior' },
  { minEv100: 2.5, name: 'dimLight' },
  { minEv100: -1.5, name: 'distantLights' },
  { minEv100: -5, name: 'moonlight' },
] as const;

/** Names a typical scene of brightness `ev100`, in lower case: "hazy sun". */
export function describeEv100(ev100: number): Message {
  const name = LIGHT_LEVELS.find(({ minEv100 }) => ev100 >= minEv100)?.name ?? 'starlight';
  return { key: `exposure.lightLevel.${name}` };
}
