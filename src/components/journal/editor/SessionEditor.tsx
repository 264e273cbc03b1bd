import { FREE_LIMITS } from '@/domain/records/freeLimits';
import { openProScreen } from '@/hooks/navigation';
import { useIsPro } from '@/hooks/usePro';
import { useRecordState } from '@/hooks/useRecords';
import { useSessionForm, type SessionFormOptions } from '@/hooks/journal/useSessionForm';
import { t } from '@/i18n';

import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { StackScreen } from '../../ui/Screen';
import { FormTextField } from '../../ui/TextField';
import { GearField, GenreField, RatingField } from './ChoiceFields';
import { PhotosField, SheetsField } from './LinkFields';
import { PlaceFields, TimeFields, TitleField } from './TimeAndPlaceFields';
import { WeatherField } from './WeatherField';

function FreeLimitBanner() {
  const isPro = useIsPro();
  const isFull = useRecordState('sessions', ({ sessions }) => sessions.items.length >= FREE_LIMITS.session);
  if (isPro || !isFull) return null;
  return (
    <Banner
      tone="accent"
      message={t('journal.editor.limitReached', { limit: FREE_LIMITS.session })}
      action={{ label: t('pro.goUnlimited'), onPress: () => openProScreen('session') }}
    />
  );
}

interface SessionEditorProps extends SessionFormOptions {
  /** Called once the user has discarded the restored draft. */
  onRestart(): void;
}

export function SessionEditor({ onRestart, ...options }: SessionEditorProps) {
  const { session, draftValues } = options;
  const { form, forecast, isSaving, save, discardDraft } = useSessionForm(options);

  async function restartEditor() {
    if (await discardDraft()) onRestart();
  }

  return (
    <StackScreen
      title={t(session ? 'journal.editor.editTitle' : 'journal.editor.newTitle')}
      dismissal="close"
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={save} />}
    >
      {draftValues && (
        <Banner
          message={t('journal.draft.restored')}
          action={{ variant: 'plain', label: t('journal.draft.restart'), onPress: restartEditor }}
        />
      )}
      {!session && !isSaving && <FreeLimitBanner />}
      <TitleField form={form} />
      <TimeFields form={form} />
      <PlaceFields form={form} />
      <GenreField form={form} />
      <GearField form={form} />
      <WeatherField form={form} forecast={forecast} storedWeather={session?.weather} />
      <RatingField form={form} />
      <FormTextField
        multiline
        control={form.control}
        name="notes"
        label={t('journal.editor.notes')}
        placeholder={t('journal.editor.notesPlaceholder')}
      />
      <PhotosField form={form} />
      <SheetsField form={form} />
    </StackScreen>
  );
}
