import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  Gallery,
  type GalleryRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';
import { fixedColors, sizes, spacing } from '../../config/theme';
import { usePhotoPaging } from '../../hooks/media/usePhotoPaging';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';
import type { DisplayMedia } from './displayMedia';
import FittedFrame from './FittedFrame';
import LoadFailure from './LoadFailure';
import ProgressivePhoto from './ProgressivePhoto';

type Props = { photos: DisplayMedia[]; initialIndex: number; onClose(): void };

const MAX_ZOOM_SCALE = 3.5;

export default function ZoomGallery({ photos, initialIndex, onClose }: Props) {
  const galleryRef = useRef<GalleryRefType>(null);
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const paging = usePhotoPaging(photos, initialIndex);
  const { currentIndex } = paging;

  function handleSwipe(direction: SwipeDirection) {
    if (direction === 'down') {
      onClose();
    }
  }

  function renderPhoto(photo: DisplayMedia) {
    const loadState = paging.getLoadState(photo);
    if (loadState === 'deferred') {
      return <View />;
    }
    return (
      <FittedFrame uri={photo.previewUri ?? photo.uri} bounds={bounds}>
        <ProgressivePhoto
          photo={photo}
          loadState={loadState}
          resizeMode="contain"
          onError={paging.markUriFailed}
        />
      </FittedFrame>
    );
  }

  return (
    <SafeAreaView style={styles.container}>
      <View style={styles.bar}>
        <IconButton
          icon="close"
          label="Close photo"
          variant="overlay"
          onPress={onClose}
        />
        <Text variant="caption" color="onMedia" style={styles.hint}>
          Pinch or double-tap to zoom
        </Text>
      </View>
      <View
        onLayout={event => setBounds(event.nativeEvent.layout)}
        style={styles.gallery}
      >
        <Gallery
          ref={galleryRef}
          data={photos}
          keyExtractor={photo => photo.id}
          initialIndex={initialIndex}
          onIndexChange={paging.setCurrentIndex}
          onSwipe={handleSwipe}
          maxScale={MAX_ZOOM_SCALE}
          renderItem={renderPhoto}
        />
        {paging.hasCurrentFailed && (
          <LoadFailure
            kind="photo"
            isRemote={photos[currentIndex].isRemote}
            onRetry={paging.retryCurrentPhoto}
          />
        )}
      </View>
      <View style={styles.bar}>
        {photos.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              variant="overlay"
              isDisabled={currentIndex === 0}
              onPress={() => galleryRef.current?.setIndex(currentIndex - 1)}
            />
            <Text
              accessibilityLiveRegion="polite"
              variant="bodyStrong"
              color="onMedia"
            >
              {`${currentIndex + 1} / ${photos.length}`}
            </Text>
            <IconButton
              icon="chevron-right"
              label="Next photo"
              variant="overlay"
              isDisabled={currentIndex === photos.length - 1}
              onPress={() => galleryRef.current?.setIndex(currentIndex + 1)}
            />
          </>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: fixedColors.mediaBackground },
  gallery: { flex: 1 },
  bar: {
    minHeight: sizes.touchTarget + 2 * spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  hint: { flexShrink: 1 },
});
