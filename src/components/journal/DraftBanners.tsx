import { StyleSheet, View } from 'react-native';

import { openSessionEditor } from '@/hooks/journal/sessionRoutes';
import { usePersistedValue } from '@/hooks/usePersistedValue';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { getDraftKey, getSessionDraftStore, type SessionDraft } from '@/store/sessionDraftStore';
import { spacing } from '@/theme/metrics';

import { Banner } from '../ui/Banner';

function DraftBanner({ params, values }: SessionDraft) {
  const session = useRecord('sessions', params.id);
  if (params.id !== undefined && !session) return null;
  return (
    <View style={styles.banner}>
      <Banner
        tone="accent"
        icon="create-outline"
        title={t(session ? 'journal.draft.editTitle' : 'journal.draft.newTitle')}
        message={values.title || session?.title || values.placeLabel}
        action={{ label: t('journal.draft.resume'), onPress: () => openSessionEditor(params) }}
      />
    </View>
  );
}

/** Offers each editor that was still open, with edits, when the app closed. */
export function DraftBanners() {
  const { drafts } = usePersistedValue(getSessionDraftStore).value;
  return drafts.map((draft) => <DraftBanner key={getDraftKey(draft.params)} {...draft} />);
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.sm } });
