import { formatCompensation } from '@/domain/exposure/formatExposure';
import { formatCoordinates } from '@/domain/locations/formatCoordinates';
import { formatFocalLength, formatTakenAt } from '@/domain/photos/formatPhoto';
import type { PhotoGearNames } from '@/hooks/photos/usePhotoGear';
import { usePreference } from '@/hooks/usePreferences';
import { t } from '@/i18n';
import type { PhotoDraft } from '@/types/photo';

import { InfoRow } from '../ui/InfoRow';
import { ListGroup } from '../ui/ListGroup';

function describeFocalLength({ focalMm, focal35Mm }: PhotoDraft): string | null {
  const hasEquivalent = focal35Mm !== null && Math.round(focalMm ?? 0) !== Math.round(focal35Mm);
  const parts = [
    focalMm !== null && formatFocalLength(focalMm),
    hasEquivalent && t('photo.fields.equivalentFocalLength', { focalLength: formatFocalLength(focal35Mm) }),
  ];
  return parts.filter(Boolean).join(' · ') || null;
}

function describeFile({ fileName, format }: PhotoDraft): string | null {
  const isFormatInName = format !== undefined && fileName?.toLowerCase().endsWith(`.${format.toLowerCase()}`);
  return [fileName, !isFormatInName && format].filter(Boolean).join(' · ') || null;
}

export function PhotoFields({ photo, gearNames }: { photo: PhotoDraft; gearNames: PhotoGearNames }) {
  const uses24HourClock = usePreference('uses24HourClock');
  const { metering, expComp, takenAt, lat, lon } = photo;
  return (
    <ListGroup>
      <InfoRow label={t('photo.fields.camera')} value={gearNames.body} />
      <InfoRow label={t('photo.fields.lens')} value={gearNames.lens} />
      <InfoRow label={t('photo.fields.focalLength')} value={describeFocalLength(photo)} />
      <InfoRow label={t('photo.fields.metering')} value={metering && t(`photo.metering.${metering}`)} />
      <InfoRow label={t('photo.fields.compensation')} value={formatCompensation(expComp)} />
      <InfoRow label={t('photo.fields.taken')} value={takenAt && formatTakenAt(takenAt, uses24HourClock)} />
      <InfoRow
        label={t('photo.fields.position')}
        value={lat === null || lon === null ? null : formatCoordinates({ lat, lon })}
      />
      <InfoRow label={t('photo.fields.file')} value={describeFile(photo)} />
    </ListGroup>
  );
}
