import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import {
  applyLocation,
  createSessionFields,
  createSessionSchema,
  findChangedFields,
  findSessionChanges,
  getStartAt,
  isSessionDate,
  type ParsedSessionValues,
  type SessionValues,
} from '@/domain/journal/sessionForm';
import { findWeatherAt } from '@/domain/weather/findWeatherAt';
import { t } from '@/i18n';
import { addRecord, updateRecord } from '@/store/records/editRecords';
import type { SessionEditorParams } from '@/store/sessionDraftStore';
import type { GeoLocation } from '@/types/location';
import type { Session } from '@/types/session';

import { createFormResolver } from '../createFormResolver';
import { useForecast } from '../locations/useForecast';
import { goBack } from '../navigation';
import { useAsyncAction } from '../useAsyncAction';
import { useDialogs } from '../useDialogs';
import { useDiscardPrompt } from '../useDiscardPrompt';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useSessionDraft } from './useSessionDraft';

export type SessionForm = UseFormReturn<SessionValues, unknown, ParsedSessionValues>;

export interface SessionFormOptions {
  params: SessionEditorParams;
  /** The session as it was when the editor opened; undefined for a new one. */
  session?: Session;
  initialValues: SessionValues;
  draftValues?: Partial<SessionValues>;
  automaticLocation?: GeoLocation | null;
}

/** A place that was saved without a position can only have been typed. */
function hasTypedPlace({ getFieldState, formState: { defaultValues } }: SessionForm): boolean {
  return getFieldState('placeLabel').isDirty || (!!defaultValues?.placeLabel && !defaultValues.coordinates);
}

/** Keeps a place name that the user typed. */
export function setFormLocation(form: SessionForm, location: GeoLocation): void {
  const typedLabel = hasTypedPlace(form) ? form.getValues('placeLabel') : '';
  const values = applyLocation(form.getValues(), { ...location, label: typedLabel || location.label });
  for (const name of ['placeLabel', 'coordinates', 'timeZone', 'date', 'time'] as const) {
    form.setValue(name, values[name]);
  }
}

/** Returns the forecast for the time and the position in `form`. */
function useFormForecast({ control }: SessionForm) {
  const [coordinates, date, time, timeZone] = useWatch({
    control,
    name: ['coordinates', 'date', 'time', 'timeZone'],
  });
  const { hours, isLoading } = useForecast(coordinates);
  const snapshot = isSessionDate(date) ? findWeatherAt(hours, getStartAt({ date, time, timeZone })) : null;
  return { snapshot: snapshot ?? undefined, isLoading };
}

export type FormForecast = ReturnType<typeof useFormForecast>;

/** Follows `automaticLocation`, and keeps a draft of the user's edits. Returns whether there are any. */
function useEditTracking(
  form: SessionForm,
  options: SessionFormOptions,
  writeDraft: (values: Partial<SessionValues> | null) => void,
) {
  const { session, initialValues, draftValues, automaticLocation } = options;
  const [hasEdits, setHasEdits] = useState(draftValues !== undefined);
  const uneditedValuesRef = useRef(initialValues);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const edits = findChangedFields(uneditedValuesRef.current, values);
          const isEdited = Object.keys(edits).length > 0;
          setHasEdits(isEdited);
          // A draft can be resumed elsewhere and later, so it stops following the clock and the position.
          const draft = session ? edits : { ...values, isTimeAutomatic: false, isPlaceAutomatic: false };
          writeDraft(isEdited ? draft : null);
        },
      }),
    [form, session, writeDraft],
  );

  useEffect(() => {
    if (!automaticLocation || !form.getValues('isPlaceAutomatic')) return;
    uneditedValuesRef.current = applyLocation(uneditedValuesRef.current, automaticLocation);
    setFormLocation(form, automaticLocation);
  }, [automaticLocation, form]);

  return hasEdits;
}

export function useSessionForm(options: SessionFormOptions) {
  const { params, session, initialValues, draftValues } = options;
  const services = useServices();
  const dialogs = useDialogs();
  const showToast = useToast();
  const [defaultValues] = useState({ ...initialValues, ...draftValues });
  const [schema] = useState(() =>
    createSessionSchema(defaultValues.typedWeather, services.locale.decimalSeparator),
  );
  const form: SessionForm = useForm({ resolver: createFormResolver(schema), defaultValues });
  const forecast = useFormForecast(form);
  const draft = useSessionDraft(params);
  const allowLeaving = useDiscardPrompt(useEditTracking(form, options, draft.scheduleWrite), draft.close);

  const [saveValues, isSaving] = useAsyncAction(async (values: ParsedSessionValues) => {
    const fields = createSessionFields(values, { forecast: forecast.snapshot, stored: session?.weather });
    const { id } = session
      ? await updateRecord(services, 'sessions', session.id, (latestSession) =>
          findSessionChanges(session, fields, latestSession),
        )
      : await addRecord(services, 'sessions', fields);
    await draft.close();
    allowLeaving();
    if (session) goBack();
    else router.replace({ pathname: '/sessions/[id]', params: { id } });
  });

  /** Asks first, and resolves to whether the user agreed. */
  async function discardDraft(): Promise<boolean> {
    const isConfirmed = await dialogs.confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await draft.close();
    return isConfirmed;
  }

  const reportInvalidFields = () => showToast({ tone: 'error', message: t('journal.editor.invalid') });
  return {
    form,
    forecast,
    isSaving,
    save: form.handleSubmit(saveValues, reportInvalidFields),
    discardDraft,
  };
}
