import { StyleSheet, View } from 'react-native';

import { createLightChanges } from '@/domain/exposure/assistantDraft';
import { RADIANS_PER_DEGREE } from '@/domain/sky/angles';
import { getMoonState } from '@/domain/sky/moonState';
import type { Assistant } from '@/hooks/assistant/useAssistant';
import { t } from '@/i18n';
import type { Choice } from '@/store/dialogStore';
import { spacing } from '@/theme/metrics';

import { MoonPhase } from '../home/MoonPhase';
import { ChipGroup } from '../ui/ChipGroup';

const PHASES = [
  { name: 'crescent', illumination: 0.25 },
  { name: 'quarter', illumination: 0.5 },
  { name: 'gibbous', illumination: 0.75 },
  { name: 'full', illumination: 1 },
] as const;

/** Without a location, the Moon is drawn as the northern hemisphere sees it. */
const DEFAULT_LATITUDE = 45;

function getWaxingPhaseDeg(illumination: number): number {
  return Math.acos(1 - 2 * illumination) / RADIANS_PER_DEGREE;
}

export function MoonPhasePicker({ assistant: { draft, liveSky, changeDraft } }: { assistant: Assistant }) {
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
  const phaseDeg = value === undefined ? getMoonState(liveSky.now).phaseDeg : getWaxingPhaseDeg(value);
  return (
    <>
      <View style={styles.drawing}>
        <MoonPhase
          phaseDeg={phaseDeg}
          lat={liveSky.location?.lat ?? DEFAULT_LATITUDE}
          size={132}
          hasBackdrop
        />
      </View>
      <ChipGroup
        label={t('assistant.light.moonPhase')}
        choices={choices}
        value={value}
        onChange={(moonIllumination) => changeDraft({ ...createLightChanges('moon'), moonIllumination })}
      />
    </>
  );
}

const styles = StyleSheet.create({ drawing: { alignItems: 'center', paddingVertical: spacing.sm } });
