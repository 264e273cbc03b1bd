import type { StyleProp, ViewStyle } from 'react-native';

import { resolveIds, selectCoverPhoto } from '@/domain/journal/sessionLinks';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useRecordState } from '@/hooks/useRecords';
import type { Session } from '@/types/session';

import { ImageFrame } from '../ui/MediaImage';
import { SessionSky } from './SessionSky';

interface SessionCoverProps {
  session: Session;
  /** Uses the original, for a frame that is wider than a thumbnail. */
  isLarge?: boolean;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** The best-rated photo of `session`, or its sky when this device has no such image. */
export function SessionCover({ session, isLarge, style }: SessionCoverProps) {
  const { photoIds } = session;
  const isLoading = useRecordState(
    'photos',
    ({ photos }) => photoIds.length > 0 && photos.status === 'loading',
  );
  const photo = useRecordState('photos', ({ photos }) => selectCoverPhoto(resolveIds(photoIds, photos.byId)));
  const uri = useMediaUri(isLarge ? photo?.uri : photo?.thumbnailKey);
  if (uri === null && !isLoading) return <SessionSky session={session} isLarge={isLarge} style={style} />;
  return <ImageFrame uri={uri ?? undefined} style={style} />;
}
