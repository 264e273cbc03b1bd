import { listFocalLengths } from '@/domain/exposure/gearChoice';
import { getActiveLens } from '@/domain/exposure/resolveOptics';
import { getCropFactor, getFocalRange } from '@/domain/gear/optics';
import type { Assistant } from '@/hooks/assistant/useAssistant';
import { t } from '@/i18n';
import { SUPPORTS } from '@/types/assistant';

import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { GearPicker } from './GearPicker';
import { ValueSlider } from './ValueSlider';

export function GearStep({ assistant: { inputs, advice, gear, changeDraft } }: { assistant: Assistant }) {
  const { focalMm } = advice;
  const focalLengthsMm = listFocalLengths(getFocalRange(getActiveLens(gear.body, gear.lens) ?? {}), focalMm);
  const equivalentMm = Math.round(focalMm * getCropFactor(gear.body ?? {}));
  return (
    <>
      <GearPicker />
      {focalLengthsMm.length > 1 && (
        <Card>
          <ValueSlider
            label={t('assistant.gear.focalLength')}
            values={focalLengthsMm}
            value={focalMm}
            valueText={t(
              `assistant.gear.${equivalentMm === Math.round(focalMm) ? 'millimetres' : 'equivalent'}`,
              { focalMm, equivalentMm },
            )}
            onChange={(value) => changeDraft({ focalMm: value })}
          />
        </Card>
      )}
      <SegmentedControl
        accessibilityLabel={t('assistant.gear.support')}
        choices={SUPPORTS.map((value) => ({ value, label: t(`exposure.support.${value}`) }))}
        value={inputs.support}
        onChange={(support) => gear.selectGear({ support })}
      />
    </>
  );
}
