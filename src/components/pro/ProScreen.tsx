import { useState } from 'react';

import type { ProReason } from '@/domain/pro/proReason';
import { formatDate } from '@/domain/time/formatDate';
import { getLocalDate } from '@/domain/time/timeZone';
import { goBack } from '@/hooks/navigation';
import { useAppStore, useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { getEntitlementStore } from '@/store/entitlementStore';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { InfoRow } from '../ui/InfoRow';
import { ListGroup } from '../ui/ListGroup';
import { StackScreen } from '../ui/Screen';
import { ProOffer } from './ProOffer';

export function ProScreen({ reason }: { reason: ProReason }) {
  const { clock } = useServices();
  const { pro, purchaseToken, verifiedAt } = useAppStore(getEntitlementStore, (state) => state.value);
  const [wasProOnOpen] = useState(pro);
  if (!pro) return <ProOffer reason={reason} wasRefunded={purchaseToken !== null} />;

  const textPrefix = wasProOnOpen ? 'pro.owned.already' : 'pro.owned.unlocked';
  const verifiedDate = verifiedAt === null ? null : formatDate(getLocalDate(verifiedAt, clock.getTimeZone()));
  return (
    <StackScreen
      title=""
      dismissal="close"
      footer={<Button label={t('pro.owned.continue')} onPress={goBack} />}
    >
      <EmptyState icon="checkmark" title={t(`${textPrefix}Title`)} message={t(`${textPrefix}Message`)}>
        <ListGroup>
          <InfoRow label={t('pro.owned.plan')} value={t('pro.owned.planValue')} />
          <InfoRow label={t('pro.owned.limits')} value={t('pro.table.unlimited')} />
          <InfoRow label={t('pro.owned.verifiedAt')} value={verifiedDate} />
        </ListGroup>
      </EmptyState>
    </StackScreen>
  );
}
