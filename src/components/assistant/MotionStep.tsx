import { MOTION_CLASSES } from '@/domain/exposure/shutterLimits';
import type { Assistant } from '@/hooks/assistant/useAssistant';
import { t } from '@/i18n';
import { MOTIONS } from '@/types/assistant';

import { ChoiceGrid } from './ChoiceGrid';
import { FixedRuleNote } from './FixedRuleNote';

const MOTION_ICONS = {
  static: 'pause-outline',
  slow: 'play-outline',
  fast: 'play-forward-outline',
  veryFast: 'flash-outline',
} as const;

export function MotionStep({ assistant: { inputs, advice, changeDraft } }: { assistant: Assistant }) {
  const motionClass = MOTION_CLASSES[inputs.subject] ?? 'other';
  return (
    <>
      <FixedRuleNote rule={advice.rule} />
      <ChoiceGrid
        label={t('assistant.step.motion')}
        choices={MOTIONS.map((value) => ({
          value,
          label: t(`exposure.motion.${value}`),
          description: t(`assistant.motion.${motionClass}.${value}`),
          icon: MOTION_ICONS[value],
        }))}
        value={inputs.motion}
        onChange={(motion) => changeDraft({ motion })}
      />
    </>
  );
}
