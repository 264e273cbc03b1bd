import { createLightChanges } from '@/domain/exposure/assistantDraft';
import { formatEv } from '@/domain/exposure/formatExposure';
import { getLightDetails } from '@/domain/exposure/lightTable';
import type { Assistant } from '@/hooks/assistant/useAssistant';
import { t } from '@/i18n';

import { Banner } from '../ui/Banner';
import { LightDetailChips, LightPicker } from './LightPicker';
import { MoonPhasePicker } from './MoonPhasePicker';
import { OutsideNowCard } from './OutsideNowCard';

const NIGHT_SKY_DETAILS = ['darkSky', 'moonlitLand', 'aurora', 'skyline'] as const;

function LightChoices({ assistant }: { assistant: Assistant }) {
  const { inputs, changeDraft } = assistant;
  const isMeasured = inputs.measuredEv100 !== undefined;
  const lightDetail = isMeasured ? undefined : inputs.lightDetail;

  if (inputs.subject === 'moon') return <MoonPhasePicker assistant={assistant} />;
  if (inputs.subject === 'nightSky') {
    return (
      <LightDetailChips
        label={t('assistant.light.sky')}
        details={NIGHT_SKY_DETAILS}
        value={lightDetail}
        onChange={(detail) => changeDraft(createLightChanges('night', detail))}
      />
    );
  }
  return (
    <>
      <OutsideNowCard assistant={assistant} />
      {inputs.isOutsideNow && inputs.light === 'night' && (
        <LightDetailChips
          details={getLightDetails('night')}
          value={lightDetail}
          onChange={(detail) => changeDraft(createLightChanges(undefined, detail))}
        />
      )}
      <LightPicker
        light={isMeasured || inputs.isOutsideNow ? undefined : inputs.light}
        lightDetail={lightDetail}
        onChange={(light, detail) => changeDraft(createLightChanges(light, detail))}
      />
      {inputs.light === 'moon' && <MoonPhasePicker assistant={assistant} />}
    </>
  );
}

export function LightStep({ assistant }: { assistant: Assistant }) {
  const { measuredEv100 } = assistant.inputs;
  return (
    <>
      {measuredEv100 !== undefined && (
        <Banner
          tone="accent"
          icon="speedometer-outline"
          title={t('assistant.light.measuredTitle', { ev: formatEv(measuredEv100) })}
          message={t('assistant.light.measuredMessage')}
        />
      )}
      <LightChoices assistant={assistant} />
    </>
  );
}
