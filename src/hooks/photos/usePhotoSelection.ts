import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

/** `selectedIds` is null outside selection mode. Android's Back button ends the mode. */
export function usePhotoSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  const toggle = useCallback((photoId: string) => {
    setSelectedIds((currentIds) => {
      const ids = new Set(currentIds);
      if (!ids.delete(photoId)) ids.add(photoId);
      return ids;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return { selectedIds, toggle, start: () => setSelectedIds(new Set()), end: () => setSelectedIds(null) };
}
