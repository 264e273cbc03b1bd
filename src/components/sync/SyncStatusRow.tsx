import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { openProScreen } from '@/hooks/navigation';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { t, translateMessage } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { RowSymbol } from './RowSymbol';

export function SyncStatusRow() {
  const { colors } = useTheme();
  const { summary, syncNow } = useSyncSummary();
  const texts = { title: t(`sync.${summary.state}.title`), subtitle: translateMessage(summary.detail) };

  switch (summary.state) {
    case 'upToDate':
      return (
        <ListRow
          {...texts}
          leading={
            <RowSymbol>
              <Icon name="checkmark-circle" size={28} color="success" />
            </RowSymbol>
          }
          trailing={<IconButton icon="refresh" label={t('sync.syncNow')} onPress={syncNow} />}
        />
      );
    case 'syncing':
      return (
        <ListRow
          {...texts}
          leading={
            <RowSymbol>
              <ActivityIndicator color={colors.accentText} />
            </RowSymbol>
          }
        >
          {summary.fraction !== undefined && (
            <View style={styles.progress}>
              <ProgressBar fraction={summary.fraction} label={t('sync.syncing.progressLabel')} />
            </View>
          )}
        </ListRow>
      );
    case 'paused':
      return (
        <ListRow
          {...texts}
          leading={
            <RowSymbol>
              <Icon name="pause-circle" size={28} color="accentText" />
            </RowSymbol>
          }
        >
          <AppText variant="secondaryStrong" color="accentText">
            {translateMessage(summary.queue)}
          </AppText>
          {summary.action && (
            <Button
              size="small"
              variant="tinted"
              label={t(`sync.${summary.action}`)}
              onPress={summary.action === 'openPro' ? () => openProScreen('sync') : syncNow}
              style={styles.action}
            />
          )}
        </ListRow>
      );
  }
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.sm },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
