import { useIsPro } from '@/hooks/usePro';
import { useSyncControls } from '@/hooks/sync/useSyncControls';
import { t } from '@/i18n';

import { useLockSheet } from '../pro/useLockSheet';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Footnote } from '../ui/Footnote';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { SwitchRow } from '../ui/SwitchRow';
import { SyncStatusRow } from './SyncStatusRow';

export function SyncSettingsSection() {
  const isPro = useIsPro();
  const showLockSheet = useLockSheet();
  const { isConfigured, isOn, hasCloudCopy, stopReason, isDeleting, setSyncOn, confirmAndDeleteCloudCopy } =
    useSyncControls();

  if (!isConfigured) {
    return (
      <>
        <SectionLabel>{t('sync.heading')}</SectionLabel>
        <ListGroup>
          <ListRow
            icon="cloud-offline-outline"
            title={t('sync.unavailable.title')}
            subtitle={t('sync.unavailable.message')}
          />
        </ListGroup>
      </>
    );
  }

  return (
    <>
      <SectionLabel>{t('sync.heading')}</SectionLabel>
      {stopReason && (
        <Banner
          title={t(`sync.stopped.${stopReason}.title`)}
          message={t(`sync.stopped.${stopReason}.message`)}
        />
      )}
      <ListGroup>
        {isPro || isOn ? (
          <SwitchRow
            icon="cloud-outline"
            title={t('sync.toggle')}
            subtitle={t('sync.toggleHint')}
            value={isOn}
            onChange={setSyncOn}
            disabled={isDeleting}
          />
        ) : (
          <ListRow
            icon="cloud-outline"
            title={t('sync.toggle')}
            subtitle={t('sync.lockedHint')}
            trailing={<Badge icon="lock-closed" label={t('sync.proBadge')} />}
            onPress={() => showLockSheet('sync')}
          />
        )}
        {isOn && !isDeleting && <SyncStatusRow />}
        {hasCloudCopy && (
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t(isDeleting ? 'sync.deleteCopy.running' : 'sync.deleteCopy.action')}
            trailing={null}
            disabled={isDeleting}
            onPress={confirmAndDeleteCloudCopy}
          />
        )}
      </ListGroup>
      {isPro && <Footnote>{t('sync.footnote')}</Footnote>}
    </>
  );
}
