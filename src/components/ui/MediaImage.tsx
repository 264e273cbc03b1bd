import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaUri } from '@/hooks/useMediaUri';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface ImageFrameProps {
  /** Undefined while loading; null when the file is not on this device. */
  uri: string | null | undefined;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
  contentFit?: 'cover' | 'contain';
  /** Adds a sentence to the placeholder, for a frame that is large enough. */
  explainsPlaceholder?: boolean;
  /** Drawn over the image. */
  children?: ReactNode;
}

/** An image, or a placeholder when its file is missing or cannot be decoded. */
export function ImageFrame({
  uri,
  style,
  contentFit = 'cover',
  explainsPlaceholder,
  children,
}: ImageFrameProps) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  const isUnsupported = !!uri && uri === failedUri;
  return (
    <View style={[styles.frame, style]}>
      {!!uri && !isUnsupported && (
        <>
          <Image
            source={{ uri }}
            recyclingKey={uri}
            contentFit={contentFit}
            // A disk cache would duplicate local files, and outlive Delete all data.
            cachePolicy="memory"
            accessibilityIgnoresInvertColors
            onError={() => setFailedUri(uri)}
            style={StyleSheet.absoluteFill}
          />
          <View style={[StyleSheet.absoluteFill, styles.tint]} />
        </>
      )}
      {(uri === null || isUnsupported) && (
        <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
          <Icon
            name={isUnsupported ? 'document-outline' : 'image-outline'}
            size={explainsPlaceholder ? 40 : 24}
            color="textSecondary"
          />
          {explainsPlaceholder && (
            <AppText variant="secondary" align="center">
              {t(isUnsupported ? 'common.image.unsupported' : 'common.image.elsewhere')}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

/** An `ImageFrame` for a `MediaStore` key. */
export function MediaImage({
  mediaKey,
  ...frameProps
}: Omit<ImageFrameProps, 'uri'> & { mediaKey: string | null | undefined }) {
  return <ImageFrame uri={useMediaUri(mediaKey)} {...frameProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.fill },
  tint: { backgroundColor: colors.imageTint },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
}));
