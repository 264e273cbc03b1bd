import type { SceneLabel } from '@/domain/scene/sceneLabels';
import { t } from '@/i18n';

/** `confidence` is undefined for a subject that the user chose. */
export function describeSubject(label: SceneLabel, confidence: number | undefined): string {
  const name = t(`scene.label.${label}`);
  if (confidence === undefined) return name;
  return t('scene.subject.detected', { label: name, percent: Math.floor(100 * confidence) });
}
