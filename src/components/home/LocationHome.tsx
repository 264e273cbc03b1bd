import { useCallback, useState } from 'react';

import { RemindMeButton } from '@/components/reminders/RemindMeButton';
import { DateTimeDialog } from '@/components/ui/DateTimeDialog';
import { ForecastCard } from '@/components/weather/ForecastCard';
import { getWeekday } from '@/domain/time/calendarDate';
import { getDayBounds } from '@/domain/time/timeZone';
import { useForecast } from '@/hooks/locations/useForecast';
import { useSky } from '@/hooks/home/useSky';
import { t } from '@/i18n';
import type { GeoLocation } from '@/types/location';

import { HomeLayout } from './HomeLayout';
import { LightCard } from './LightCard';
import { NightCards } from './NightCards';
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
  const { date, today, isToday, selectDate } = sky;
  const forecast = useForecast(location);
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
        <NightCards sky={sky} />
        <RemindMeButton location={location} weekday={isToday ? undefined : getWeekday(date)} />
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
