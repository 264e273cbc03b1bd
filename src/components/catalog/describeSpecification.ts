import { formatApertureRange } from '@/domain/gear/gearNames';
import { hasFixedLens } from '@/domain/gear/optics';
import { t } from '@/i18n';
import type { GearKind, GearSpecification } from '@/types/gear';

/** One line of the facts that tell similar items apart. */
export function describeSpecification(item: GearSpecification & { kind: GearKind }): string {
  const { kind, sensorFormat, megapixels, mount, stabilised } = item;
  const facts =
    kind === 'body'
      ? [
          sensorFormat && sensorFormat !== 'other' && t(`catalog.sensor.${sensorFormat}`),
          megapixels && t('catalog.megapixels', { megapixels }),
          hasFixedLens(item) ? t('catalog.fixedLens') : mount,
        ]
      : [mount, formatApertureRange(item), stabilised && t('catalog.stabilised')];
  return facts.filter(Boolean).join(' · ');
}
