import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { getSunPosition } from '@/domain/sky/skyPosition';
import { formatTimeZone } from '@/domain/time/formatTime';
import { isSameTimeZone } from '@/domain/time/utcOffset';
import { useScrubbedTime } from '@/hooks/home/useScrubbedTime';
import { useServices } from '@/hooks/useServices';
import type { Sky } from '@/hooks/home/useSky';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { t } from '@/i18n';

import {
  describeCountdown,
  describePlannedDay,
  describeScrubbedTime,
  type Headline,
} from './describeHeadline';
import { SkyBackdrop } from './SkyBackdrop';
import { SkyHeadline } from './SkyHeadline';
import { SunCurve } from './SunCurve';
import { SunTimes } from './SunTimes';

/** The scrubbed time is local to this component, so a scrub re-renders neither `header` nor the cards. */
export function SkyHero({ sky, header }: { sky: Sky; header: ReactNode }) {
  const { location, day, now, isToday } = sky;
  const { clock } = useServices();
  const timeFormat = useTimeFormat(location.timeZone);
  const { scrubbedTime, scrubTo, resetScrub } = useScrubbedTime(day);

  function describeHeadline(): Headline {
    const context = { location, day, timeFormat };
    if (scrubbedTime !== null) return describeScrubbedTime(context, scrubbedTime);
    return isToday ? describeCountdown(context, now) : describePlannedDay(context);
  }

  const { time, ...headline } = describeHeadline();
  const { elevationDeg } = getSunPosition(location, time);
  const timeZoneNote = t('home.timeZoneNote', { timeZone: formatTimeZone(day.sun.noon, location.timeZone) });
  const spokenPosition = describeScrubbedTime({ location, day, timeFormat }, time);
  return (
    <SkyBackdrop
      sunElevationDeg={elevationDeg}
      caption={<SunTimes sun={day.sun} timeFormat={timeFormat} />}
      drawing={
        <SunCurve
          location={location}
          day={day}
          time={time}
          sunElevationDeg={elevationDeg}
          valueText={`${spokenPosition.value}, ${spokenPosition.label}, ${spokenPosition.detail}`}
          onScrub={scrubTo}
        />
      }
    >
      {header}
      <SkyHeadline
        {...headline}
        footnote={isSameTimeZone(location.timeZone, clock.getTimeZone()) ? undefined : timeZoneNote}
        action={
          scrubbedTime !== null && (
            <Button
              label={t(isToday ? 'home.headline.backToNow' : 'home.headline.reset')}
              accessibilityLabel={isToday ? t('home.headline.backToNowLabel') : undefined}
              icon="arrow-undo"
              size="small"
              variant="secondary"
              onPress={resetScrub}
            />
          )
        }
      />
    </SkyBackdrop>
  );
}
