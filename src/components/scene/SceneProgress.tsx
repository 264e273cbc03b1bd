import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SCENE_STAGES, type SceneStage } from '@/domain/scene/analyzeScene';
import { t } from '@/i18n';
import type { ResizedImage } from '@/services/ImageResizer';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { StackScreen } from '../ui/Screen';
import { SceneImageFrame } from './SceneImageFrame';

const MARKER_SIZE = 24;

/** The activity indicator is a native view, so it keeps turning while JavaScript is busy. */
function StageRow({ stage, status }: { stage: SceneStage; status: 'done' | 'running' | 'waiting' }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.marker}>
        {status === 'running' && <ActivityIndicator color={colors.accentText} />}
        {status === 'done' && <Icon name="checkmark-circle" size={MARKER_SIZE} color="success" />}
        {status === 'waiting' && <Icon name="ellipse-outline" size={MARKER_SIZE} color="border" />}
      </View>
      <AppText
        variant={status === 'running' ? 'bodyStrong' : 'body'}
        color={status === 'waiting' ? 'textSecondary' : 'text'}
        style={styles.text}
      >
        {t(`scene.stage.${stage}`)}
      </AppText>
    </View>
  );
}

interface SceneProgressProps {
  stage: SceneStage;
  preview: ResizedImage | null;
  onCancel(): void;
}

export function SceneProgress({ stage, preview, onCancel }: SceneProgressProps) {
  const stageIndex = SCENE_STAGES.indexOf(stage);
  return (
    <StackScreen
      title={t('scene.title')}
      dismissal="close"
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <SceneImageFrame preview={preview} />
      <Card style={styles.card}>
        <ProgressBar fraction={(stageIndex + 0.5) / SCENE_STAGES.length} label={t(`scene.stage.${stage}`)} />
        {SCENE_STAGES.map((listedStage, index) => (
          <StageRow
            key={listedStage}
            stage={listedStage}
            status={index < stageIndex ? 'done' : index === stageIndex ? 'running' : 'waiting'}
          />
        ))}
      </Card>
      <AppText variant="secondary" align="center">
        {t('scene.privacy')}
      </AppText>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: { width: MARKER_SIZE, alignItems: 'center' },
  text: { flex: 1 },
});
