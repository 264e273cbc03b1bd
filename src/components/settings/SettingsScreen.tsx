import { useRestorePurchase } from '@/hooks/usePurchase';
import { t } from '@/i18n';

import { SyncSettingsSection } from '../sync/SyncSettingsSection';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StackScreen } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { DataSection } from './DataSection';
import { StorageSection } from './StorageSection';
import { ThemeSection } from './ThemeSection';
import { UnitsSection } from './UnitsSection';

export function SettingsScreen() {
  const [restorePurchase, isRestoring] = useRestorePurchase();
  return (
    <StackScreen title={t('settings.title')}>
      <ThemeSection />
      <UnitsSection />
      <SyncSettingsSection />
      <SectionLabel>{t('settings.purchase.heading')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="refresh-outline"
          title={t(isRestoring ? 'settings.purchase.restoring' : 'settings.purchase.restore')}
          trailing={null}
          disabled={isRestoring}
          onPress={restorePurchase}
        />
      </ListGroup>
      <DataSection />
      <StorageSection />
    </StackScreen>
  );
}
