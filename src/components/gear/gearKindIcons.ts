import type { IconName } from '@/theme/icons';
import type { GearKind } from '@/types/gear';

export const GEAR_KIND_ICONS: Record<GearKind, IconName> = {
  body: 'camera-outline',
  lens: 'aperture-outline',
  accessory: 'briefcase-outline',
};
