import { formatEv } from '@/domain/exposure/formatExposure';
import { composeNarrative } from '@/domain/scene/composeNarrative';
import { useDialogs } from '@/hooks/useDialogs';
import { useSceneAdvice } from '@/hooks/scene/useSceneAdvice';
import type { SceneSession, SceneSource } from '@/hooks/scene/useSceneAnalysis';
import { t, translateMessage } from '@/i18n';
import type { SceneState } from '@/store/scene/analyzeScenePhoto';

import { AdviceWarnings } from '../assistant/AdviceWarnings';
import { TipList } from '../assistant/TipList';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { StackScreen } from '../ui/Screen';
import { HistogramCard } from './HistogramCard';
import { createLabelChoices } from './labelChoices';
import { SceneGalleryButton } from './SceneGalleryButton';
import { SceneImageFrame } from './SceneImageFrame';
import { SceneLightNotice } from './SceneLightNotice';
import { SceneSettingsCard } from './SceneSettingsCard';
import { SubjectButton } from './SubjectButton';
import { SubjectPrompt } from './SubjectPrompt';

function NewSceneButton({ session: { isCameraRefused, busySource, pick } }: { session: SceneSession }) {
  const dialogs = useDialogs();

  async function chooseSource() {
    const source = await dialogs.choose<SceneSource>({
      title: t('scene.source.another'),
      choices: [
        { value: 'camera', icon: 'camera-outline', label: t('scene.source.camera') },
        { value: 'library', icon: 'images-outline', label: t('photo.source.library') },
      ],
    });
    if (source) await pick(source);
  }

  return (
    <IconButton
      icon={isCameraRefused ? 'images-outline' : 'camera-outline'}
      label={t('scene.source.another')}
      disabled={busySource !== null}
      onPress={isCameraRefused ? () => pick('library') : chooseSource}
    />
  );
}

interface SceneResultProps {
  session: SceneSession;
  result: Extract<SceneState, { status: 'analyzed' }>;
}

export function SceneResult({ session, result: { photo, preview, analysis } }: SceneResultProps) {
  const dialogs = useDialogs();
  const scene = useSceneAdvice(analysis);
  const { advice, label, decidedLabel, confidence } = scene;
  const narrative = composeNarrative(analysis, decidedLabel, translateMessage);

  async function chooseSubject() {
    const choice = await dialogs.choose({
      title: t('scene.subject.title'),
      choices: createLabelChoices(),
      selectedValue: decidedLabel ?? undefined,
    });
    if (choice) scene.chooseLabel(choice);
  }

  const footer = (
    <ButtonRow>
      <SceneGalleryButton
        photo={photo}
        sceneFields={{ sceneLabel: decidedLabel ?? undefined, sceneConfidence: confidence, narrative }}
      />
      <Button label={t('scene.settings.openAssistant')} onPress={scene.openInAssistant} />
    </ButtonRow>
  );

  return (
    <StackScreen
      title={t('scene.title')}
      dismissal="close"
      actions={<NewSceneButton session={session} />}
      footer={footer}
    >
      <SceneImageFrame preview={preview}>
        <SubjectButton label={decidedLabel} confidence={confidence} onPress={chooseSubject} />
        {analysis.ev100 !== null && (
          <Badge variant="overlay" label={t('scene.light.reading', { ev: formatEv(analysis.ev100) })} />
        )}
      </SceneImageFrame>
      {!decidedLabel && (
        <SubjectPrompt
          analysis={analysis}
          onChoose={scene.chooseLabel}
          onShowAll={chooseSubject}
          onRetry={() => session.analyzeImage(photo.image)}
        />
      )}
      {advice && (
        <SceneSettingsCard
          advice={advice}
          note={decidedLabel ? undefined : t('scene.subject.assumed', { label: t(`scene.label.${label}`) })}
        />
      )}
      <SceneLightNotice analysis={analysis} scene={scene} />
      {advice && <AdviceWarnings warnings={advice.warnings} onApplyRemedy={scene.applyRemedy} />}
      {scene.hasRemedies && (
        <Button
          variant="plain"
          size="small"
          icon="arrow-undo"
          label={t('scene.settings.undoRemedies')}
          onPress={scene.resetRemedies}
        />
      )}
      <Card label={t('scene.narrative.title')}>
        <AppText>{narrative}</AppText>
      </Card>
      <HistogramCard light={analysis.light} />
      {advice && <TipList tips={advice.tips} />}
    </StackScreen>
  );
}
