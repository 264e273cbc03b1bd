import type { SceneAnalysis } from '@/domain/scene/analyzeScene';
import { hasImpliedLight, isExposedForSky } from '@/domain/scene/createSceneInputs';
import type { SceneAdvice } from '@/hooks/scene/useSceneAdvice';
import { t } from '@/i18n';

import { LightPicker } from '../assistant/LightPicker';
import { Banner } from '../ui/Banner';

/** Says when the photo's EV is missing or unreliable, and lets the user choose the light instead. */
export function SceneLightNotice({ analysis, scene }: { analysis: SceneAnalysis; scene: SceneAdvice }) {
  const { label, inputs, chosenLight, chooseLight } = scene;
  const lightPicker = (
    <LightPicker
      light={chosenLight?.light}
      lightDetail={chosenLight?.lightDetail}
      onChange={(light, lightDetail) => chooseLight({ light, lightDetail })}
    />
  );

  if (analysis.ev100 === null) {
    const isImplied = hasImpliedLight(label);
    return (
      <>
        <Banner
          title={t('photo.light.unmeasurable')}
          message={t(isImplied ? 'scene.light.typical' : 'scene.light.choose')}
        />
        {!isImplied && lightPicker}
      </>
    );
  }
  if (isExposedForSky(analysis, label)) {
    return <Banner icon="moon" title={t('scene.light.moonTitle')} message={t('scene.light.moonMessage')} />;
  }
  if (!analysis.metadata.flash || !inputs || hasImpliedLight(label)) return null;
  const action = chosenLight
    ? { label: t('scene.light.useMeasured'), onPress: () => chooseLight(null) }
    : { label: t('scene.light.chooseInstead'), onPress: () => chooseLight({ light: inputs.light }) };
  return (
    <>
      <Banner
        icon="flash"
        title={t('photo.light.flashTitle')}
        message={t('scene.light.flash')}
        action={{ ...action, variant: 'tinted' }}
      />
      {chosenLight && lightPicker}
    </>
  );
}
