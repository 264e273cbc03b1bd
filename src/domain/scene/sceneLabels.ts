export const SCENE_LABELS = [
  'portrait',
  'wildlife',
  'pet',
  'sport',
  'vehicle',
  'landscape',
  'architecture',
  'macro',
  'food',
  'nightSky',
  'moon',
] as const;

export type SceneLabel = (typeof SCENE_LABELS)[number];

/** A number per label; a missing label counts as 0. */
export type LabelWeights = Partial<Record<SceneLabel, number>>;
