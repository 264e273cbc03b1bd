import { createLightChanges } from '@/domain/exposure/assistantDraft';
import type { Assistant } from '@/hooks/useAssistant';
import { t } from '@/i18n';
import type { Choice } from '@/store/dialogStore';

import { ChipGroup } from '../ui/ChipGroup';

const PHASES = [
  { name: 'crescent', illumination: 0.25 },
  { name: 'quarter', illumination: 0.5 },
  { name: 'gibbous', illumination: 0.75 },
  { name: 'full', illumination: 1 },
] as const;

export function MoonPhaseChips({ assistant: { draft, liveSky, changeDraft } }: { assistant: Assistant }) {
  const value = draft.moonIllumination;
  const choices: Choice<number | undefined>[] = [
    {
      value: undefined,
      label: t('assistant.light.moonTonight', { percent: Math.round(liveSky.moonIllumination * 100) }),
    },
    ...PHASES.map(({ name, illumination }) => ({ value: illumination, label: t(`assistant.light.${name}`) })),
  ];
  // A reopened request holds the phase of its own night.
  if (value !== undefined && !choices.some((choice) => choice.value === value)) {
    choices.push({ value, label: t('assistant.light.moonCustom', { percent: Math.round(value * 100) }) });
  }
  return (
    <ChipGroup
      label={t('assistant.light.moonPhase')}
      choices={choices}
      value={value}
      onChange={(moonIllumination) => changeDraft({ ...createLightChanges('moon'), moonIllumination })}
    />
  );
}
