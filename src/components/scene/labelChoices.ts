import { SCENE_LABELS, type SceneLabel } from '@/domain/scene/sceneLabels';
import { t } from '@/i18n';
import type { IconName } from '@/theme/icons';

import { SUBJECT_ICONS } from '../assistant/subjectIcons';

export const LABEL_ICONS: Record<SceneLabel, IconName> = {
  ...SUBJECT_ICONS,
  pet: 'heart-outline',
  vehicle: 'car-outline',
};

export function createLabelChoices(labels: readonly SceneLabel[] = SCENE_LABELS) {
  return labels.map((label) => ({
    value: label,
    label: t(`scene.label.${label}`),
    icon: LABEL_ICONS[label],
  }));
}
