import { FREE_LIMITS, type LimitKind } from '../records/freeLimits';

const PRO_FEATURES = [
  'expert',
  'style',
  'conditions',
  'scene',
  'reminders',
  'gallery',
  'statistics',
  'sync',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

/** What brought the user to the Pro screen. */
export type ProReason = LimitKind | ProFeature | 'general';

export function isLimitKind(value: string): value is LimitKind {
  return Object.keys(FREE_LIMITS).includes(value);
}

export function parseProReason(value = ''): ProReason {
  return isLimitKind(value) ? value : (PRO_FEATURES.find((feature) => feature === value) ?? 'general');
}
