import { StyleSheet, View } from 'react-native';

import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { openAttachToSession } from '../photos/photoRoutes';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export function SelectionBar({ photoIds, onEnd }: { photoIds: readonly string[]; onEnd(): void }) {
  const deleteWithUndo = useDeleteWithUndo();
  const count = photoIds.length;

  function attachPhotos() {
    openAttachToSession(photoIds);
    onEnd();
  }

  async function deletePhotos() {
    const references = photoIds.map((id) => ({ collection: 'photos', id }) as const);
    if (await deleteWithUndo(references, t('photo.deleted', { count }))) onEnd();
  }

  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t('gallery.selection.end')} onPress={onEnd} />
      <AppText variant="subheading" aria-live="polite" numberOfLines={1} style={styles.count}>
        {t('gallery.selection.count', { count })}
      </AppText>
      <IconButton
        icon="book-outline"
        label={t('gallery.selection.attach')}
        disabled={count === 0}
        onPress={attachPhotos}
      />
      <IconButton
        icon="trash-outline"
        label={t('gallery.selection.delete')}
        disabled={count === 0}
        onPress={deletePhotos}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { flex: 1, marginLeft: spacing.xs },
});
