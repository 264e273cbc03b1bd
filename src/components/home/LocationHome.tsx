import { router } from 'expo-router';
import { useCallback, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { DateTimeDialog } from '@/components/ui/DateTimeDialog';
import { ForecastCard } from '@/components/weather/ForecastCard';
import { getDayBounds } from '@/domain/time/timeZone';
import { useForecast } from '@/hooks/useForecast';
import { useSky } from '@/hooks/useSky';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { t } from '@/i18n';
import type { GeoLocation } from '@/types/location';

import { describeMeteorShower, describeMilkyWay } from './describeNightSky';
import { HomeLayout } from './HomeLayout';
import { LightCard } from './LightCard';
import { MoonCard } from './MoonCard';
import { NightSkyCard } from './NightSkyCard';
import { Shortcuts } from './Shortcuts';
import { SkyHeader } from './SkyHeader';
import { SkyHero } from './SkyHero';
import { SuggestionCard } from './SuggestionCard';
import { WeekStrip } from './WeekStrip';

interface LocationHomeProps {
  location: GeoLocation;
  isDeviceLocation: boolean;
  refreshLocation(): Promise<void>;
}

/** Home for a known location. */
export function LocationHome({ location, isDeviceLocation, refreshLocation }: LocationHomeProps) {
  const sky = useSky(location);
  const { date, today, isToday, night, outlook, selectDate } = sky;
  const forecast = useForecast(location);
  const timeFormat = useTimeFormat(location.timeZone);
  const [isWeekStripOpen, setIsWeekStripOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = useCallback(() => setIsPickerOpen(true), []);

  const header = (
    <>
      <SkyHeader
        locationLabel={location.label}
        isDeviceLocation={isDeviceLocation}
        date={date}
        isWeekStripOpen={isWeekStripOpen}
        onToggleWeekStrip={() => setIsWeekStripOpen(!isWeekStripOpen)}
      />
      {isWeekStripOpen && (
        <WeekStrip
          location={location}
          date={date}
          today={today}
          onSelect={selectDate}
          onOpenPicker={openPicker}
        />
      )}
    </>
  );

  return (
    <>
      <HomeLayout
        hero={<SkyHero sky={sky} header={header} />}
        onRefresh={() => Promise.all([refreshLocation(), forecast.refresh()])}
      >
        <SuggestionCard sky={sky} />
        <Shortcuts />
        <ForecastCard
          location={location}
          startTime={isToday ? undefined : getDayBounds(date, location.timeZone).start}
        />
        <LightCard sky={sky} />
        <MoonCard sky={sky} />
        <NightSkyCard
          label={t(isToday ? 'home.milkyWay.titleTonight' : 'home.milkyWay.title')}
          summary={describeMilkyWay(night.milkyWay, timeFormat)}
        />
        {outlook && (
          <NightSkyCard
            label={t('home.meteors.title')}
            summary={describeMeteorShower(outlook.meteorShower, sky, timeFormat)}
          />
        )}
        <Button
          label={t('home.remindMe')}
          icon="notifications-outline"
          variant="secondary"
          onPress={() => router.navigate('/reminders/edit')}
        />
      </HomeLayout>
      {isPickerOpen && (
        <DateTimeDialog
          title={t('home.dates.pickDate')}
          mode="date"
          initialValue={date}
          onConfirm={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
