import { t } from '@/i18n';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const FEATURES = [
  { name: 'subject', icon: 'eye-outline' },
  { name: 'light', icon: 'sunny-outline' },
  { name: 'settings', icon: 'aperture-outline' },
] as const;

export function SceneFeatureList() {
  return (
    <ListGroup>
      {FEATURES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`scene.features.${name}.title`)}
          subtitle={t(`scene.features.${name}.message`)}
        />
      ))}
    </ListGroup>
  );
}
