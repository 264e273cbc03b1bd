import type { AssistantStep } from '@/domain/exposure/assistantDraft';
import { describeGear, describeLight, describeNdFilter } from '@/domain/exposure/describeInputs';
import { formatEv } from '@/domain/exposure/formatExposure';
import type { Assistant } from '@/hooks/assistant/useAssistant';
import { useDialogs } from '@/hooks/useDialogs';
import { openAssistantForm } from '@/hooks/assistant/useOpenAssistant';
import { t, translateMessage } from '@/i18n';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { LIGHT_ICONS } from './LightPicker';

const COMMON_ND_STOPS = [0, 1, 2, 3, 4, 5, 6, 8, 10, 15];

/** The inputs behind a result. Each row leads to where it can be changed. */
export function AdviceBasis({
  assistant: { inputs, advice, gear, selectStep, refineDraft },
}: {
  assistant: Assistant;
}) {
  const dialogs = useDialogs();
  const { ndStops = 0 } = inputs;

  function openStep(step: AssistantStep) {
    selectStep(step);
    openAssistantForm();
  }

  async function chooseNdFilter() {
    const strengths = [...new Set([...COMMON_ND_STOPS, ...gear.ownedNdStops, ndStops])].sort(
      (left, right) => left - right,
    );
    const chosenStops = await dialogs.choose({
      title: t('exposure.ndFilter'),
      choices: strengths.map((value) => ({
        value,
        label: describeNdFilter(value),
        description: gear.ownedNdStops.includes(value) ? t('assistant.result.ownedFilter') : undefined,
      })),
      selectedValue: ndStops,
    });
    if (chosenStops !== undefined) refineDraft({ ndStops: chosenStops || undefined });
  }

  return (
    <>
      <SectionLabel>{t('assistant.result.basedOn')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon={LIGHT_ICONS[inputs.light]}
          title={describeLight(inputs)}
          subtitle={t('assistant.result.lightSummary', {
            ev: formatEv(advice.sceneEv100),
            reason: translateMessage(advice.lightReason),
          })}
          onPress={() => openStep('light')}
        />
        <ListRow
          icon="camera-outline"
          title={describeGear(gear.body, gear.lens, advice.focalMm)}
          subtitle={t(`exposure.support.${inputs.support}`)}
          onPress={() => openStep('gear')}
        />
        {advice.rule !== 'nightSky' && (
          <ListRow
            icon="contrast-outline"
            title={t('exposure.ndFilter')}
            subtitle={describeNdFilter(ndStops)}
            onPress={chooseNdFilter}
          />
        )}
      </ListGroup>
    </>
  );
}
