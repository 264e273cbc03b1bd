import { useMemo } from 'react';

import { describeMoonTonight } from '@/domain/exposure/describeMoonTonight';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { translateMessage } from '@/i18n';
import type { GeoLocation } from '@/types/location';

import { Banner } from '../ui/Banner';

export function MoonNote({ location, now }: { location: GeoLocation; now: number }) {
  const timeFormat = useTimeFormat(location.timeZone);
  const { title, message } = useMemo(
    () => describeMoonTonight(location, now, timeFormat),
    [location, now, timeFormat],
  );
  return (
    <Banner tone="accent" icon="moon" title={translateMessage(title)} message={translateMessage(message)} />
  );
}
