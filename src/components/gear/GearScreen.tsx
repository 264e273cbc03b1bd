import { router } from 'expo-router';

import { openGearCatalog } from '@/hooks/gear/useGearActions';
import { useCollection } from '@/hooks/useRecords';
import { t } from '@/i18n';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { RecordGate } from '../ui/RecordGate';
import { TabScreen } from '../ui/Screen';
import { GearList } from './GearList';

export function GearScreen() {
  const { items, status } = useCollection('gear');
  const hasItems = items.length > 0;
  return (
    <TabScreen
      title={t('gear.title')}
      isScrollable={status === 'ready' && !hasItems}
      actions={
        <>
          {hasItems && (
            <IconButton
              icon="document-text-outline"
              label={t('gear.report')}
              onPress={() => router.navigate('/export')}
            />
          )}
          <IconButton icon="add" variant="primary" label={t('gear.add')} onPress={() => openGearCatalog()} />
        </>
      }
    >
      <RecordGate collections={['gear']}>
        {hasItems ? (
          <GearList items={items} />
        ) : (
          <EmptyState icon="camera-outline" title={t('gear.empty.title')} message={t('gear.empty.message')}>
            <Button icon="search" label={t('gear.empty.catalog')} onPress={() => openGearCatalog()} />
            <Button
              icon="image-outline"
              variant="secondary"
              label={t('gear.empty.photo')}
              onPress={() => router.navigate('/import')}
            />
          </EmptyState>
        )}
      </RecordGate>
    </TabScreen>
  );
}
