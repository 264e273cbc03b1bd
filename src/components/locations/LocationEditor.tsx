import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { isNearby } from '@/domain/locations/distance';
import { formatCoordinates } from '@/domain/locations/formatCoordinates';
import {
  locationFormSchema,
  type LocationFormValues,
  toLocationFormValues,
} from '@/domain/locations/locationForm';
import { parseCoordinates } from '@/domain/locations/parseCoordinates';
import { getChangedFields } from '@/domain/records/getChangedFields';
import { createFormResolver } from '@/hooks/createFormResolver';
import { goBack } from '@/hooks/navigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useResolvedLocation } from '@/hooks/locations/useResolvedLocation';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { saveAndSelectLocation, updateSavedLocation } from '@/store/locations/locationSelectionStore';
import type { GeoLocation } from '@/types/location';

import { Button } from '../ui/Button';
import { StackScreen } from '../ui/Screen';
import { FormTextField } from '../ui/TextField';
import { TimeZoneField } from './TimeZoneField';

interface LocationEditorProps {
  location: GeoLocation;
  /** Without it, saving adds the location and makes it the active one. */
  savedId?: string;
}

export function LocationEditor({ location, savedId }: LocationEditorProps) {
  const services = useServices();
  const deleteWithUndo = useDeleteWithUndo();
  const [initialLocation] = useState(location);
  const { control, handleSubmit, setValue, formState } = useForm<LocationFormValues, unknown, GeoLocation>({
    resolver: createFormResolver(locationFormSchema),
    defaultValues: toLocationFormValues(location),
  });
  const markSaved = useDiscardPrompt(formState.isDirty);
  const [coordinatesText, timeZone] = useWatch({ control, name: ['coordinates', 'timeZone'] });
  const parsed = parseCoordinates(coordinatesText);
  const coordinates = 'coordinates' in parsed ? parsed.coordinates : null;

  // The zone follows the coordinates until the user picks one. A small move keeps an earlier correction.
  const [hasPickedTimeZone, setHasPickedTimeZone] = useState(false);
  const movedLocation = useResolvedLocation(coordinates);
  const suggestedTimeZone =
    movedLocation && (isNearby(movedLocation, initialLocation) ? initialLocation : movedLocation).timeZone;
  useEffect(() => {
    if (suggestedTimeZone && !hasPickedTimeZone) setValue('timeZone', suggestedTimeZone);
  }, [hasPickedTimeZone, setValue, suggestedTimeZone]);

  const [save, isSaving] = useAsyncAction(() =>
    handleSubmit(async (editedLocation) => {
      if (savedId)
        await updateSavedLocation(services, savedId, getChangedFields(initialLocation, editedLocation));
      else await saveAndSelectLocation(services, editedLocation);
      markSaved();
      goBack();
    })(),
  );
  const [deleteLocation] = useAsyncAction(async (id: string) => {
    if (!(await deleteWithUndo([{ collection: 'locations', id }], t('locations.saved.deleted')))) return;
    markSaved();
    goBack();
  });

  return (
    <StackScreen
      dismissal="close"
      title={t(savedId ? 'locations.editor.editTitle' : 'locations.editor.addTitle')}
      footer={<Button label={t('locations.editor.save')} isLoading={isSaving} onPress={save} />}
    >
      <FormTextField
        control={control}
        name="label"
        label={t('locations.editor.name')}
        autoCapitalize="words"
        selectTextOnFocus={!savedId}
      />
      <FormTextField
        control={control}
        name="coordinates"
        label={t('locations.editor.coordinates')}
        autoCapitalize="characters"
        autoCorrect={false}
        hint={
          coordinates && formState.dirtyFields.coordinates
            ? t('common.field.readAs', { value: formatCoordinates(coordinates) })
            : t('locations.editor.coordinatesHint')
        }
      />
      <TimeZoneField
        value={timeZone}
        coordinates={coordinates ?? location}
        onChange={(pickedTimeZone) => {
          setHasPickedTimeZone(true);
          setValue('timeZone', pickedTimeZone, { shouldDirty: true });
        }}
      />
      {savedId && (
        <Button
          variant="plainDanger"
          icon="trash-outline"
          label={t('locations.editor.delete')}
          onPress={() => deleteLocation(savedId)}
        />
      )}
    </StackScreen>
  );
}
