import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { isSunUp } from '@/domain/journal/sessionLight';
import { createWeatherValues } from '@/domain/journal/weatherForm';
import { DISTANCE_SYMBOLS, SPEED_SYMBOLS, TEMPERATURE_SYMBOLS } from '@/domain/units/formatUnits';
import {
  getWeatherCode,
  getWeatherCondition,
  WEATHER_CONDITIONS,
} from '@/domain/weather/getWeatherCondition';
import { useDialogs } from '@/hooks/useDialogs';
import { useServices } from '@/hooks/useServices';
import type { FormForecast, SessionForm } from '@/hooks/journal/useSessionForm';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import type { WeatherSnapshot } from '@/types/weather';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { FieldRow } from '../../ui/FieldFrame';
import { FormNumberField } from '../../ui/FormNumberField';
import { PickerField } from '../../ui/PickerField';
import { WeatherSummary } from '../WeatherSummary';

function TypedWeatherFields({ form: { control, setValue } }: { form: SessionForm }) {
  const dialogs = useDialogs();
  const [code, temperatureUnit, distanceUnit] = useWatch({
    control,
    name: ['typedWeather.code', 'typedWeather.temperatureUnit', 'typedWeather.distanceUnit'],
  });
  const condition = getWeatherCondition(code) ?? undefined;

  async function chooseCondition() {
    const choice = await dialogs.choose({
      title: t('journal.weather.condition'),
      choices: WEATHER_CONDITIONS.map((value) => ({ value, label: t(`weather.condition.${value}`) })),
      selectedValue: condition,
    });
    if (choice) setValue('typedWeather.code', getWeatherCode(choice));
  }

  function renderField(name: 'cloudCover' | 'precipitation' | 'wind' | 'visibility', suffix: string) {
    return (
      <FormNumberField
        control={control}
        name={`typedWeather.${name}`}
        label={t(`journal.weather.${name}`)}
        suffix={suffix}
      />
    );
  }

  return (
    <>
      <PickerField
        label={t('journal.weather.condition')}
        valueText={condition && t(`weather.condition.${condition}`)}
        onPress={chooseCondition}
        onClear={() => setValue('typedWeather.code', null)}
      />
      <FormNumberField
        control={control}
        name="typedWeather.temperature"
        label={t('journal.weather.temperature')}
        suffix={TEMPERATURE_SYMBOLS[temperatureUnit]}
        // The decimal keypad has no minus sign.
        keyboardType="numbers-and-punctuation"
      />
      <FieldRow>
        {renderField('cloudCover', '%')}
        {renderField('precipitation', '%')}
      </FieldRow>
      <FieldRow>
        {renderField('wind', SPEED_SYMBOLS[distanceUnit])}
        {renderField('visibility', DISTANCE_SYMBOLS[distanceUnit])}
      </FieldRow>
    </>
  );
}

interface WeatherFieldProps {
  form: SessionForm;
  forecast: FormForecast;
  storedWeather: WeatherSnapshot | undefined;
}

/** Shows the forecast or the stored snapshot, until the user edits it. */
export function WeatherField({ form, forecast, storedWeather }: WeatherFieldProps) {
  const { decimalSeparator } = useServices().locale;
  const { control, getValues, setValue, clearErrors } = form;
  const [source, coordinates] = useWatch({ control, name: ['weatherSource', 'coordinates'] });
  const weather = source === 'stored' ? storedWeather : forecast.snapshot;
  const missingForecastKey = forecast.isLoading ? 'journal.weather.loading' : 'journal.weather.noForecast';
  const offersForecast = source !== 'forecast' && forecast.snapshot !== undefined;

  function changeSource(nextSource: 'typed' | 'forecast', typedSnapshot?: WeatherSnapshot) {
    setValue('typedWeather', createWeatherValues(typedSnapshot, getValues('typedWeather'), decimalSeparator));
    setValue('weatherSource', nextSource);
    clearErrors('typedWeather');
  }

  function renderContent() {
    if (source === 'typed') return <TypedWeatherFields form={form} />;
    if (weather) return <WeatherSummary weather={weather} isSunUp={isSunUp(coordinates, weather.time)} />;
    return (
      <AppText color="textSecondary">
        {t(source === 'stored' ? 'journal.weather.none' : missingForecastKey)}
      </AppText>
    );
  }

  return (
    <Card label={t('journal.weather.label')} style={styles.card}>
      {renderContent()}
      {(source !== 'typed' || offersForecast) && (
        <ButtonRow>
          {source !== 'typed' && (
            <Button
              size="small"
              variant="secondary"
              label={t(weather ? 'journal.weather.edit' : 'journal.weather.add')}
              onPress={() => changeSource('typed', weather)}
            />
          )}
          {offersForecast && (
            <Button
              size="small"
              variant="secondary"
              label={t('journal.weather.applyForecast')}
              onPress={() => changeSource('forecast')}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
