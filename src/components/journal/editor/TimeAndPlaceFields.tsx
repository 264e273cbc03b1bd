import { useFormState, useWatch } from 'react-hook-form';

import { getStartAt, isSessionDate, suggestTitle } from '@/domain/journal/sessionForm';
import { formatCoordinates } from '@/domain/locations/formatCoordinates';
import { formatTimeZone } from '@/domain/time/formatTime';
import { isSameTimeZone } from '@/domain/time/utcOffset';
import { useServices } from '@/hooks/useServices';
import { setFormLocation, type SessionForm } from '@/hooks/journal/useSessionForm';
import { t } from '@/i18n';

import { LocationField } from '../../locations/LocationField';
import { DateTimeField } from '../../ui/DateTimeField';
import { FieldRow } from '../../ui/FieldFrame';
import { FormTextField } from '../../ui/TextField';

export function TitleField({ form: { control } }: { form: SessionForm }) {
  const [genre, placeLabel] = useWatch({ control, name: ['genre', 'placeLabel'] });
  return (
    <FormTextField
      control={control}
      name="title"
      label={t('journal.editor.title')}
      placeholder={suggestTitle({ genre, placeLabel })}
    />
  );
}

export function TimeFields({ form: { control, setValue } }: { form: SessionForm }) {
  const { clock } = useServices();
  const [date, time, timeZone] = useWatch({ control, name: ['date', 'time', 'timeZone'] });
  const { errors } = useFormState({ control, name: 'date' });
  const namesTimeZone = isSessionDate(date) && !isSameTimeZone(timeZone, clock.getTimeZone());

  function changeValue(name: 'date' | 'time', value: string) {
    setValue('isTimeAutomatic', false);
    setValue(name, value, { shouldValidate: true });
  }

  return (
    <FieldRow>
      <DateTimeField
        mode="date"
        label={t('journal.editor.date')}
        value={date}
        error={errors.date?.message}
        onChange={(value) => changeValue('date', value)}
      />
      <DateTimeField
        mode="time"
        label={t('journal.editor.time')}
        value={time}
        hint={namesTimeZone ? formatTimeZone(getStartAt({ date, time, timeZone }), timeZone) : undefined}
        onChange={(value) => changeValue('time', value)}
      />
    </FieldRow>
  );
}

export function PlaceFields({ form }: { form: SessionForm }) {
  const { control, setValue } = form;
  const coordinates = useWatch({ control, name: 'coordinates' });
  const stopFollowingPosition = () => setValue('isPlaceAutomatic', false);
  return (
    <>
      <FormTextField
        control={control}
        name="placeLabel"
        label={t('journal.editor.place')}
        placeholder={t('journal.editor.placePlaceholder')}
        autoCapitalize="words"
      />
      <LocationField
        label={t('journal.editor.position')}
        hint={coordinates ? undefined : t('journal.editor.positionHint')}
        value={coordinates && { label: formatCoordinates(coordinates) }}
        onChange={(location) => {
          stopFollowingPosition();
          setFormLocation(form, location);
        }}
        onClear={() => {
          stopFollowingPosition();
          setValue('coordinates', null);
        }}
      />
    </>
  );
}
