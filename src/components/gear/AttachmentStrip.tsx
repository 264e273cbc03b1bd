import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { AttachmentField, PickedAttachment } from '@/store/gearAttachments';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';

import { ChipScroller } from '../ui/ChipScroller';
import { Icon } from '../ui/Icon';
import { ImageViewer } from '../ui/ImageViewer';
import { ImageFrame, MediaImage } from '../ui/MediaImage';
import { SectionLabel } from '../ui/SectionLabel';
import { Touchable } from '../ui/Touchable';

interface AttachmentStripProps {
  field: AttachmentField;
  /** Images that are not stored yet; those of other fields are skipped. `hasFailed` false means being stored. */
  picked: readonly (PickedAttachment & { hasFailed?: boolean })[];
  mediaKeys?: readonly string[];
  onAdd(): void;
  onDiscard(attachment: PickedAttachment): void;
  onRemove?(mediaKey: string): void;
}

/** The thumbnails of an item's photos or receipts, followed by an add button. */
export function AttachmentStrip({
  field,
  picked,
  mediaKeys = [],
  onAdd,
  onDiscard,
  onRemove,
}: AttachmentStripProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [viewedIndex, setViewedIndex] = useState<number>();
  return (
    <>
      <SectionLabel>{t(`gear.attachments.${field}.title`)}</SectionLabel>
      <ChipScroller>
        {mediaKeys.map((mediaKey, index) => (
          <Touchable
            key={mediaKey}
            aria-label={t(`gear.attachments.${field}.view`, { number: index + 1 })}
            onPress={() => setViewedIndex(index)}
          >
            <MediaImage mediaKey={mediaKey} style={styles.tile} />
          </Touchable>
        ))}
        {picked
          .filter((attachment) => attachment.field === field)
          .map((attachment) => (
            <Touchable
              key={attachment.uri}
              aria-label={t('gear.attachments.discard')}
              disabled={attachment.hasFailed === false}
              onPress={() => onDiscard(attachment)}
            >
              <ImageFrame
                uri={attachment.uri}
                style={[styles.tile, attachment.hasFailed && styles.failedTile]}
              >
                {attachment.hasFailed === false ? (
                  <ActivityIndicator color={colors.onImageOverlay} style={StyleSheet.absoluteFill} />
                ) : (
                  <View style={styles.discardMark}>
                    <Icon name="close" size={16} color="onImageOverlay" />
                  </View>
                )}
              </ImageFrame>
            </Touchable>
          ))}
        <Touchable
          aria-label={t(`gear.attachments.${field}.add`)}
          onPress={onAdd}
          style={[styles.tile, styles.addTile]}
        >
          <Icon
            name={field === 'photos' ? 'camera-outline' : 'receipt-outline'}
            size={24}
            color="accentText"
          />
          <Icon name="add" size={16} color="accentText" />
        </Touchable>
      </ChipScroller>
      {viewedIndex !== undefined && (
        <ImageViewer
          mediaKeys={mediaKeys}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(undefined)}
          onRemove={onRemove}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { width: 84, height: 84, borderRadius: radius.md },
  failedTile: { borderWidth: 2, borderColor: colors.danger },
  addTile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSurface,
  },
  discardMark: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.imageOverlay,
  },
}));
