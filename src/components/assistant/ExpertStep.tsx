import { SPEED_SYMBOLS } from '@/domain/units/formatUnits';
import type { Assistant } from '@/hooks/assistant/useAssistant';
import { useExpertForm } from '@/hooks/assistant/useExpertForm';
import { t } from '@/i18n';
import { LIGHT_DIRECTIONS } from '@/types/assistant';

import { Chip, ChipWrap } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { FormNumberField } from '../ui/FormNumberField';

const SURFACES = [
  { name: 'blackFur', reflectancePct: 5 },
  { name: 'darkSkin', reflectancePct: 10 },
  { name: 'greyCard', reflectancePct: 18 },
  { name: 'lightSkin', reflectancePct: 36 },
  { name: 'snow', reflectancePct: 80 },
] as const;

export function ExpertStep({ assistant: { inputs, changeDraft } }: { assistant: Assistant }) {
  const { control, setReflectance } = useExpertForm();
  const { expert } = inputs;
  return (
    <>
      <FormNumberField
        control={control}
        name="reflectancePct"
        label={t('assistant.expert.reflectance')}
        hint={t('assistant.expert.reflectanceHint')}
        suffix="%"
      />
      <ChipWrap>
        {SURFACES.map(({ name, reflectancePct }) => (
          <Chip
            key={name}
            role="radio"
            label={t(`assistant.expert.surface.${name}`)}
            isSelected={expert?.reflectancePct === reflectancePct}
            onPress={() => setReflectance(reflectancePct)}
          />
        ))}
      </ChipWrap>
      <ChipGroup
        label={t('assistant.expert.lightDirection')}
        choices={LIGHT_DIRECTIONS.map((value) => ({ value, label: t(`exposure.lightDirection.${value}`) }))}
        value={expert?.lightDir}
        onChange={(lightDir) =>
          changeDraft({
            expert: { ...expert, lightDir: lightDir === expert?.lightDir ? undefined : lightDir },
          })
        }
      />
      <FormNumberField
        control={control}
        name="subjectKmh"
        label={t('assistant.expert.speed')}
        hint={t('assistant.expert.speedHint')}
        suffix={SPEED_SYMBOLS.metric}
      />
    </>
  );
}
