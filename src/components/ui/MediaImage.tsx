import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaUri } from '@/hooks/useMediaUri';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';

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
  /** Replaces the default placeholder of a missing file. */
  placeholder?: ReactNode;
  /** Drawn over the image. */
  children?: ReactNode;
}

/** An image, or a placeholder when its file is missing or cannot be decoded. */
export function ImageFrame({
  uri,
  style,
  contentFit = 'cover',
  explainsPlaceholder,
  placeholder,
  children,
}: ImageFrameProps) {
  const styles = useStyles();
  const isTinted = useTheme().name === 'night';
  const [failedUri, setFailedUri] = useState<string>();
  const isUnsupported = !!uri && uri === failedUri;
  return (
    <View style={[styles.frame, isTinted && styles.tintedFrame, style]}>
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
          {isTinted && <View style={[StyleSheet.absoluteFill, styles.tint]} />}
        </>
      )}
      {uri === null && placeholder}
      {((uri === null && !placeholder) || isUnsupported) && (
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
  tintedFrame: { isolation: 'isolate' },
  // `multiply` keeps black areas black, such as the margins of a contained image.
  tint: { backgroundColor: colors.imageTint, mixBlendMode: 'multiply' },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
}));
