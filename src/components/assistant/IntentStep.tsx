import { openProScreen } from '@/hooks/navigation';
import type { Assistant } from '@/hooks/assistant/useAssistant';
import { t } from '@/i18n';
import { INTENTS, STYLES, type Style } from '@/types/assistant';

import { ChipGroup } from '../ui/ChipGroup';
import { ChoiceGrid } from './ChoiceGrid';
import { FixedRuleNote } from './FixedRuleNote';
import { StyleNudge } from './StyleNudge';

const INTENT_ICONS = {
  freeze: 'snow-outline',
  blur: 'pulse-outline',
  shallowDoF: 'aperture-outline',
  deepDoF: 'layers-outline',
} as const;

export function IntentStep({ assistant }: { assistant: Assistant }) {
  const { inputs, advice, isPro, changeDraft } = assistant;
  const isLocked = (style: Style) => !isPro && style !== 'neutral';
  return (
    <>
      <FixedRuleNote rule={advice.rule} />
      <ChoiceGrid
        label={t('assistant.step.intent')}
        choices={INTENTS.map((value) => ({
          value,
          label: t(`exposure.intent.${value}`),
          description: t(`assistant.intent.${value}`),
          icon: INTENT_ICONS[value],
        }))}
        value={inputs.intent}
        onChange={(intent) => changeDraft({ intent })}
      />
      <ChipGroup
        label={
          isPro ? t('assistant.style.title') : t('assistant.locked', { feature: t('assistant.style.title') })
        }
        choices={STYLES.map((value) => ({
          value,
          label: t(`exposure.style.${value}`),
          icon: isLocked(value) ? 'lock-closed' : undefined,
        }))}
        value={inputs.style}
        onChange={(style) => (isLocked(style) ? openProScreen('style') : changeDraft({ style }))}
      />
      <StyleNudge assistant={assistant} />
    </>
  );
}
