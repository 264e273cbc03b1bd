import { formatAperture, formatShutterDuration } from '@/domain/exposure/formatExposure';
import { formatApertureRange, formatFocalRange } from '@/domain/gear/gearNames';
import { t } from '@/i18n';
import type { GearItem, SensorFormat } from '@/types/gear';

export function formatSensorFormat(format: SensorFormat): string {
  return format === 'other' ? t('gear.otherSensor') : t(`catalog.sensor.${format}`);
}

/** Returns the label and text of each specification that `item` states. */
export function listSpecifications(item: GearItem): { label: string; value: string }[] {
  const { kind, sensorFormat, cropFactor, megapixels, maxFNumber, minShutterS, stabilised, ndStops } = item;
  const focalRange = formatFocalRange(item);
  const values = [
    [kind === 'lens' ? 'imageCircle' : 'sensorFormat', sensorFormat && formatSensorFormat(sensorFormat)],
    ['cropFactor', kind === 'body' && cropFactor && `${cropFactor}×`],
    ['megapixels', megapixels && t('catalog.megapixels', { megapixels })],
    ['focalLength', focalRange && t('gear.millimetres', { value: focalRange })],
    ['maxAperture', formatApertureRange(item)],
    ['maxFNumber', maxFNumber && formatAperture(maxFNumber)],
    ['minShutterS', minShutterS && formatShutterDuration(minShutterS)],
    ['maxIso', item.maxIso?.toString()],
    ['stabilised', stabilised !== undefined && t(stabilised ? 'common.yes' : 'common.no')],
    ['mount', item.mount],
    ['ndStops', ndStops && t('gear.stops', { count: ndStops })],
  ] as const;
  return values.flatMap(([name, value]) => (value ? [{ label: t(`gear.field.${name}`), value }] : []));
}
