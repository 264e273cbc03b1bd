import { StyleSheet, View } from 'react-native';

import { createLightChanges, type Conditions } from '@/domain/exposure/assistantDraft';
import { formatElevation } from '@/domain/exposure/formatExposure';
import { getSolarPhase } from '@/domain/sky/solarPhase';
import { formatSpeed } from '@/domain/units/formatUnits';
import type { Assistant } from '@/hooks/assistant/useAssistant';
import { usePreference } from '@/hooks/usePreferences';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import type { WeatherSnapshot } from '@/types/weather';

import { Button } from '../ui/Button';
import { ValueSlider } from './ValueSlider';

/** Finer near the horizon, where the light changes fastest. */
const SUN_ELEVATIONS_DEG = [
  -20, -12, -7, -6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 6, 8, 10, 15, 20, 25, 30, 45, 60, 90,
];
const CLOUD_COVERS_PCT = [0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100];
const WIND_SPEEDS_KMH = [0, 5, 10, 15, 20, 25, 30, 40, 50, 60, 80];
const DEFAULT_SUN_ELEVATION_DEG = 45;
const UNKNOWN_WEATHER = {
  tempC: null,
  cloudCoverPct: null,
  precipProbPct: null,
  windKmh: null,
  visibilityKm: null,
  code: null,
};

export function describeSun(sunElevationDeg: number): string {
  return t('assistant.conditions.sunValue', {
    elevation: formatElevation(sunElevationDeg),
    phase: t(`exposure.solarPhase.${getSolarPhase(sunElevationDeg)}`),
  });
}

/** Sliders that replace the live sun elevation, cloud and wind, and make them the source of the light. */
export function ConditionsEditor({
  assistant: { draft, inputs, liveSky, changeDraft },
}: {
  assistant: Assistant;
}) {
  const distanceUnit = usePreference('distanceUnit');
  const { sunElevationDeg = DEFAULT_SUN_ELEVATION_DEG, weather } = inputs;
  const cloudCoverPct = weather?.cloudCoverPct ?? null;
  const windKmh = weather?.windKmh ?? null;
  const unknownText = t('assistant.conditions.unknown');

  function changeConditions(changes: Conditions) {
    const lightChanges = inputs.isOutsideNow ? {} : createLightChanges(undefined);
    changeDraft({ ...lightChanges, conditions: { sunElevationDeg, weather, ...changes } });
  }

  function changeWeather(changes: Partial<WeatherSnapshot>) {
    changeConditions({ weather: { ...UNKNOWN_WEATHER, time: liveSky.now, ...weather, ...changes } });
  }

  return (
    <View style={styles.editor}>
      <ValueSlider
        label={t('assistant.conditions.sun')}
        values={SUN_ELEVATIONS_DEG}
        value={sunElevationDeg}
        valueText={inputs.sunElevationDeg === undefined ? unknownText : describeSun(sunElevationDeg)}
        onChange={(value) => changeConditions({ sunElevationDeg: value })}
      />
      <ValueSlider
        label={t('assistant.conditions.cloud')}
        values={CLOUD_COVERS_PCT}
        value={cloudCoverPct ?? 0}
        valueText={
          cloudCoverPct === null
            ? unknownText
            : t('assistant.conditions.percent', { percent: Math.round(cloudCoverPct) })
        }
        onChange={(value) => changeWeather({ cloudCoverPct: value })}
      />
      <ValueSlider
        label={t('assistant.conditions.wind')}
        values={WIND_SPEEDS_KMH}
        value={windKmh ?? 0}
        valueText={windKmh === null ? unknownText : formatSpeed(windKmh, distanceUnit)}
        onChange={(value) => changeWeather({ windKmh: value })}
      />
      {draft.conditions && liveSky.location && (
        <Button
          label={t('assistant.conditions.reset')}
          icon="refresh"
          size="small"
          variant="tinted"
          onPress={() => changeDraft({ conditions: undefined })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ editor: { gap: spacing.md, padding: spacing.lg } });
