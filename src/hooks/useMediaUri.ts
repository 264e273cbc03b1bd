import { useEffect, useState } from 'react';

import { getMediaRevisionStore } from '@/store/mediaRevisionStore';

import { useAppStore, useServices } from './useServices';

/** Returns the URI of `mediaKey`: undefined while loading, null when the file is not on this device. */
export function useMediaUri(mediaKey: string | null | undefined): string | null | undefined {
  const { mediaStore, logError } = useServices();
  const revision = useAppStore(getMediaRevisionStore, (state) => state);
  const [result, setResult] = useState<{ mediaKey: string; uri: string | null }>();

  useEffect(() => {
    if (!mediaKey) return;
    let isCurrent = true;
    void mediaStore
      .get(mediaKey)
      .catch((error: unknown) => {
        logError(error);
        return null;
      })
      .then((uri) => isCurrent && setResult({ mediaKey, uri }));
    return () => {
      isCurrent = false;
    };
  }, [logError, mediaKey, mediaStore, revision]);

  if (!mediaKey) return null;
  // A recycled list row must not show the previous key's image.
  return result?.mediaKey === mediaKey ? result.uri : undefined;
}
