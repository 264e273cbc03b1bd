import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { ExportFormat } from '@/domain/backup/files';
import { useExport } from '@/hooks/dataTransfer/useExport';
import { useLastBackupText } from '@/hooks/dataTransfer/useLastBackupText';
import { useStopPrompt } from '@/hooks/dataTransfer/useStopPrompt';
import { t } from '@/i18n';
import { exportArchive, exportGearCsv, exportJson } from '@/store/dataTransfer/exportFiles';
import { spacing } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { IconBadge } from '../ui/IconBadge';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StackScreen } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { ExportStatusScreen } from './ExportStatusScreen';
import { FORMAT_ICONS } from './formatIcons';

function FormatRow({ format, onPress }: { format: Exclude<ExportFormat, 'zip'>; onPress(): void }) {
  return (
    <ListRow
      icon={FORMAT_ICONS[format]}
      title={t(`dataTransfer.export.${format}.title`)}
      subtitle={t(`dataTransfer.export.${format}.subtitle`)}
      trailing={<Badge variant="secondary" label={format.toUpperCase()} />}
      onPress={onPress}
    />
  );
}

export function ExportScreen() {
  const title = t('dataTransfer.export.title');
  const lastBackupText = useLastBackupText();
  const { state, percentage, startExport, shareFile, dismissExport } = useExport();
  useStopPrompt(state?.status === 'running');

  if (state) {
    return (
      <ExportStatusScreen
        title={title}
        state={state}
        percentage={percentage}
        onShare={shareFile}
        onDismiss={dismissExport}
      />
    );
  }

  return (
    <StackScreen title={title}>
      <Card style={styles.backupCard}>
        <IconBadge icon={FORMAT_ICONS.zip} size={64} />
        <AppText variant="heading" role="heading">
          {t('dataTransfer.export.backupTitle')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('dataTransfer.export.backupMessage')}
        </AppText>
        <Button
          label={t('dataTransfer.export.backupAction')}
          onPress={() => startExport('zip', exportArchive)}
          style={styles.backupButton}
        />
        <AppText variant="secondary" align="center">
          {lastBackupText}
        </AppText>
      </Card>
      <SectionLabel>{t('dataTransfer.export.otherFormats')}</SectionLabel>
      <ListGroup>
        <FormatRow format="pdf" onPress={() => router.navigate('/export/insurance')} />
        <FormatRow format="csv" onPress={() => startExport('csv', exportGearCsv)} />
        <FormatRow format="json" onPress={() => startExport('json', exportJson)} />
      </ListGroup>
      <Footnote>{t('dataTransfer.export.footnote')}</Footnote>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  backupCard: { alignItems: 'center', paddingTop: spacing.xl },
  backupButton: { alignSelf: 'stretch', marginTop: spacing.sm },
});
