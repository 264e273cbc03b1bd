import { describeGear, describeLight, describeNdFilter } from '@/domain/exposure/describeInputs';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';
import type { AssistantRequest } from '@/types/assistant';

import { InfoRow } from '../ui/InfoRow';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';

/** What the assistant was asked. */
export function RequestSummary({ request }: { request: AssistantRequest }) {
  const body = useRecord('gear', request.bodyId);
  const lens = useRecord('gear', request.lensId);
  const isGearDeleted = (request.bodyId !== undefined && !body) || (request.lensId !== undefined && !lens);
  const gearText =
    isGearDeleted && !body && !lens
      ? t('sheets.request.deletedGear')
      : describeGear(body, lens, request.focalMm);
  return (
    <>
      <SectionLabel>{t('sheets.madeFor')}</SectionLabel>
      <ListGroup>
        <InfoRow label={t('sheets.request.subject')} value={t(`exposure.subject.${request.subject}`)} />
        <InfoRow label={t('sheets.request.light')} value={describeLight(request)} />
        {request.style !== 'neutral' && (
          <InfoRow label={t('sheets.request.style')} value={t(`exposure.style.${request.style}`)} />
        )}
        <InfoRow label={t('sheets.request.gear')} value={gearText} />
        <InfoRow label={t('sheets.request.support')} value={t(`exposure.support.${request.support}`)} />
        {!!request.ndStops && (
          <InfoRow label={t('exposure.ndFilter')} value={describeNdFilter(request.ndStops)} />
        )}
      </ListGroup>
    </>
  );
}
