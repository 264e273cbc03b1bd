import type Ionicons from '@expo/vector-icons/Ionicons';

import type { Subject } from '@/types/assistant';

export const SUBJECT_ICONS = {
  portrait: 'person-outline',
  landscape: 'image-outline',
  wildlife: 'paw-outline',
  sport: 'bicycle-outline',
  street: 'walk-outline',
  architecture: 'business-outline',
  macro: 'flower-outline',
  event: 'wine-outline',
  food: 'restaurant-outline',
  water: 'water-outline',
  nightSky: 'sparkles-outline',
  moon: 'moon-outline',
} as const satisfies Record<Subject, keyof typeof Ionicons.glyphMap>;
