import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { getToastStore } from '@/store/toastStore';

import { useAppStore } from './useServices';

/** Holds the measured height of a screen's footer, and keeps toasts above it while the screen has focus. */
export function useFooterHeight(
  hasFooter: boolean,
  bottomPadding: number,
): [number, (height: number) => void] {
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const setFooterTop = useAppStore(getToastStore, (state) => state.setFooterTop);
  const height = hasFooter ? measuredHeight : 0;

  useFocusEffect(
    useCallback(() => {
      setFooterTop(height + bottomPadding);
      return () => setFooterTop(0);
    }, [bottomPadding, height, setFooterTop]),
  );

  return [height, setMeasuredHeight];
}
