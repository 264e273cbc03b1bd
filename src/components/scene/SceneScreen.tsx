import { useIsPro } from '@/hooks/usePro';
import { useSceneAnalysis } from '@/hooks/scene/useSceneAnalysis';
import { t } from '@/i18n';

import { LockedFeature } from '../pro/LockedFeature';
import { RecordGate } from '../ui/RecordGate';
import { StackScreen } from '../ui/Screen';
import { SceneFeatureList } from './SceneFeatureList';
import { SceneProgress } from './SceneProgress';
import { SceneResult } from './SceneResult';
import { SceneStart } from './SceneStart';

const REQUIRED_COLLECTIONS = ['gear', 'photos'] as const;

function SceneFlow() {
  const session = useSceneAnalysis();
  const { state } = session;
  switch (state.status) {
    case 'idle':
      return <SceneStart session={session} />;
    case 'failed':
      return <SceneStart session={session} failureReason={state.reason} />;
    case 'analyzing':
      return <SceneProgress stage={state.stage} preview={state.preview} onCancel={session.reset} />;
    case 'analyzed':
      return (
        <RecordGate collections={REQUIRED_COLLECTIONS}>
          <SceneResult session={session} result={state} />
        </RecordGate>
      );
  }
}

export function SceneScreen() {
  const isPro = useIsPro();
  if (isPro) return <SceneFlow />;
  return (
    <StackScreen title={t('scene.title')} dismissal="close">
      <LockedFeature feature="scene" icon="scan-outline">
        <SceneFeatureList />
      </LockedFeature>
    </StackScreen>
  );
}
