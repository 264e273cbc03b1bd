import { useState } from 'react';

import type { PhotoSource } from '@/hooks/photos/usePhotoImport';
import { t } from '@/i18n';

import { Button } from '../ui/Button';

const SOURCES = [
  { source: 'library', icon: 'images-outline', variant: 'primary' },
  { source: 'files', icon: 'folder-open-outline', variant: 'secondary' },
] as const;

interface PhotoSourceButtonsProps {
  /** The picker can take a while after it closes, copying files or downloading them from the cloud. */
  isBusy: boolean;
  onPick(source: PhotoSource): void;
}

export function PhotoSourceButtons({ isBusy, onPick }: PhotoSourceButtonsProps) {
  const [pressedSource, setPressedSource] = useState<PhotoSource>('library');
  return SOURCES.map(({ source, icon, variant }) => (
    <Button
      key={source}
      variant={variant}
      icon={icon}
      label={t(`photo.source.${source}`)}
      isLoading={isBusy && source === pressedSource}
      disabled={isBusy && source !== pressedSource}
      onPress={() => {
        setPressedSource(source);
        onPick(source);
      }}
    />
  ));
}
