import { hasCameraSettings } from '@/domain/photos/createSheetFromPhoto';
import { t } from '@/i18n';
import type { PhotoDraft } from '@/types/photo';

import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ExposureFigures } from '../ui/ExposureFigures';

function describeMissingSettings(photo: PhotoDraft): string {
  if (!hasCameraSettings(photo)) return t('photo.light.noSettings');
  const sentences = [
    photo.shutterS === null && t('photo.light.noShutter'),
    photo.aperture === null && t('photo.light.noAperture'),
    photo.iso === null && t('photo.light.noIso'),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** The three exposure figures, and why the EV is missing or unreliable. */
export function PhotoExposure({ photo }: { photo: PhotoDraft }) {
  return (
    <>
      <Card>
        <ExposureFigures settings={photo} />
      </Card>
      {photo.ev100 === null && (
        <Banner title={t('photo.light.unmeasurable')} message={describeMissingSettings(photo)} />
      )}
      {photo.ev100 !== null && photo.flash === true && (
        <Banner icon="flash" title={t('photo.light.flashTitle')} message={t('photo.light.flashMessage')} />
      )}
    </>
  );
}
