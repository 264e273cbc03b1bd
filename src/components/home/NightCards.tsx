import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { NIGHT_SKY_INPUTS } from '@/domain/sky/suggestionInputs';
import { useOpenAssistant } from '@/hooks/assistant/useOpenAssistant';
import type { Sky } from '@/hooks/home/useSky';
import { useSkyOutlook } from '@/hooks/home/useSkyOutlook';
import { usePlanShot } from '@/hooks/home/useSuggestion';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { describeMeteorShower, describeMilkyWay } from './describeNightSky';
import { MoonCard } from './MoonCard';
import { NightSkyCard } from './NightSkyCard';

export function NightCards({ sky }: { sky: Sky }) {
  const outlook = useSkyOutlook(sky);
  const timeFormat = useTimeFormat(sky.location.timeZone);
  const planShot = usePlanShot();
  const openAssistant = useOpenAssistant();
  const { milkyWay } = sky.night;
  const hasMoonlessWindow = milkyWay.status === 'visible' && Boolean(milkyWay.moonlight.moonlessWindow);
  return (
    <>
      <MoonCard sky={sky} nextPhases={outlook?.moonPhases} />
      <NightSkyCard
        label={t(sky.isToday ? 'home.milkyWay.titleTonight' : 'home.milkyWay.title')}
        summary={describeMilkyWay(milkyWay, timeFormat)}
      >
        {hasMoonlessWindow && (
          <Button
            label={t('home.milkyWay.getSettings')}
            icon="aperture-outline"
            size="small"
            variant="tinted"
            onPress={() => openAssistant(planShot(NIGHT_SKY_INPUTS).inputs, 'result')}
            style={styles.button}
          />
        )}
      </NightSkyCard>
      {outlook && (
        <NightSkyCard
          label={t('home.meteors.title')}
          summary={describeMeteorShower(outlook.meteorShower, sky, timeFormat)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.sm } });
