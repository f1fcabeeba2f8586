import { useCallback, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { fixedColors, radii, spacing } from '../../config/theme';
import type { PhotoLoadState } from '../../hooks/media/usePhotoPaging';
import type { DisplayMedia } from './displayMedia';

type Props = {
  photo: DisplayMedia;
  loadState: PhotoLoadState;
  resizeMode: 'cover' | 'contain';
  onError(uri: string): void;
};

/** Fills its parent with the thumbnail, then with the full-size photo. */
export default function ProgressivePhoto({
  photo,
  loadState,
  resizeMode,
  onError,
}: Props) {
  const [isLoaded, setIsLoaded] = useState(false);
  const handleLoad = useCallback(() => setIsLoaded(true), []);
  const handleError = useCallback(
    () => onError(photo.uri),
    [onError, photo.uri],
  );

  if (loadState === 'deferred') {
    return null;
  }
  return (
    <View aria-hidden style={styles.container}>
      {photo.previewUri !== null && (
        <Image
          source={{ uri: photo.previewUri }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      )}
      {loadState === 'requested' && (
        <Image
          testID="full-size-photo"
          source={{ uri: photo.uri }}
          resizeMode={resizeMode}
          onLoad={handleLoad}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {loadState === 'requested' && !isLoaded && (
        <ActivityIndicator color={fixedColors.onMedia} style={styles.spinner} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  spinner: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.mediaScrim,
  },
});
