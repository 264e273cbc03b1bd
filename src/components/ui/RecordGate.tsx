import { useCallback, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SCREEN_MARGIN } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { getRecordDatabase } from '@/store/records/RecordDatabase';
import { createThemedStyles } from '@/theme/ThemeContext';
import type { CollectionName } from '@/types/collections';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface RecordGateProps {
  collections: readonly CollectionName[];
  children: ReactNode;
}

/** Renders `children` once `collections` are loaded; until then, the loading state or the error state. */
export function RecordGate({ collections, children }: RecordGateProps) {
  const styles = useStyles();
  const services = useServices();
  const database = getRecordDatabase(services);
  const status = useStore(database.store, (state) => {
    const statuses = collections.map((collection) => state[collection].status);
    return statuses.includes('error') ? 'error' : (statuses.find((value) => value !== 'ready') ?? 'ready');
  });

  const loadCollections = useCallback(() => {
    database.load(collections).catch(services.logError);
  }, [collections, database, services]);
  useEffect(() => {
    if (status === 'loading') loadCollections();
  }, [loadCollections, status]);

  if (status === 'ready') return children;
  return (
    <View style={styles.container}>
      {status === 'loading' ? <LoadingState /> : <StorageErrorState onRetry={loadCollections} />}
    </View>
  );
}

export function StorageErrorState({ onRetry }: { onRetry(): void }) {
  return (
    <EmptyState icon="alert" title={t('common.errors.loadTitle')} message={t('common.errors.loadMessage')}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, paddingHorizontal: SCREEN_MARGIN, backgroundColor: colors.background },
}));
