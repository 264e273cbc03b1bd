import type { Sky } from '@/hooks/useSky';
import { useSkyOutlook } from '@/hooks/useSkyOutlook';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { t } from '@/i18n';

import { describeMeteorShower, describeMilkyWay } from './describeNightSky';
import { MoonCard } from './MoonCard';
import { NightSkyCard } from './NightSkyCard';

export function NightCards({ sky }: { sky: Sky }) {
  const outlook = useSkyOutlook(sky);
  const timeFormat = useTimeFormat(sky.location.timeZone);
  return (
    <>
      <MoonCard sky={sky} nextPhases={outlook?.moonPhases} />
      <NightSkyCard
        label={t(sky.isToday ? 'home.milkyWay.titleTonight' : 'home.milkyWay.title')}
        summary={describeMilkyWay(sky.night.milkyWay, timeFormat)}
      />
      {outlook && (
        <NightSkyCard
          label={t('home.meteors.title')}
          summary={describeMeteorShower(outlook.meteorShower, sky, timeFormat)}
        />
      )}
    </>
  );
}
