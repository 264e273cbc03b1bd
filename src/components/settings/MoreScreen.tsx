import { router } from 'expo-router';

import { t } from '@/i18n';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { TabScreen } from '../ui/Screen';
import { AboutSection } from './AboutSection';
import { DataSection } from './DataSection';
import { ProCard } from './ProCard';
import { ToolGrid } from './ToolGrid';

export function MoreScreen() {
  return (
    <TabScreen title={t('common.tabs.more')}>
      <ProCard />
      <ToolGrid />
      <ListGroup>
        <ListRow
          icon="settings-outline"
          title={t('settings.title')}
          subtitle={t('settings.more.settingsSummary')}
          onPress={() => router.navigate('/settings')}
        />
      </ListGroup>
      <DataSection />
      <AboutSection />
    </TabScreen>
  );
}
