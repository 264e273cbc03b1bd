import { SCENE_LABELS } from '@/domain/scene/sceneLabels';
import { t } from '@/i18n';
import type { Photo } from '@/types/photo';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { describeSubject } from './describeSubject';
import { LABEL_ICONS } from './labelChoices';

/** The stored scene analysis of `photo`. Renders nothing for a photo without one. */
export function PhotoSceneCard({ photo: { sceneLabel, sceneConfidence, narrative } }: { photo: Photo }) {
  // A record from a newer version can have a `sceneLabel` outside `SCENE_LABELS`.
  const label = SCENE_LABELS.find((knownLabel) => knownLabel === sceneLabel);
  if (!label && !narrative) return null;
  return (
    <Card
      label={t('scene.title')}
      accessory={label && <Badge icon={LABEL_ICONS[label]} label={describeSubject(label, sceneConfidence)} />}
    >
      {narrative ? <AppText>{narrative}</AppText> : null}
    </Card>
  );
}
