import { describeGear } from '@/domain/exposure/describeInputs';
import { findBetterGear } from '@/domain/gear/findBestGear';
import type { Assistant } from '@/hooks/assistant/useAssistant';
import { t } from '@/i18n';

import { Banner } from '../ui/Banner';

/** Offers other owned gear when the selected lens does not suit the subject. */
export function BetterGearBanner({ assistant: { inputs, gear } }: { assistant: Assistant }) {
  const betterGear = findBetterGear(gear, inputs.subject);
  if (!betterGear) return null;
  const { body, lens } = betterGear;
  return (
    <Banner
      icon="aperture-outline"
      title={t('assistant.result.betterGear')}
      message={describeGear(body, lens)}
      action={{
        label: t('assistant.result.switchGear'),
        variant: 'plain',
        onPress: () => gear.selectGear({ bodyId: body?.id, lensId: lens?.id }),
      }}
    />
  );
}
