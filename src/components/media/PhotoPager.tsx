import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { clamp } from 'react-native-reanimated';
import { SCROLL_EVENT_INTERVAL_MS, spacing } from '../../config/theme';
import { usePhotoPaging } from '../../hooks/media/usePhotoPaging';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import MediaLabel from '../ui/MediaLabel';
import Touchable from '../ui/Touchable';
import { MEDIA_ASPECT_RATIO, type DisplayMedia } from './displayMedia';
import LoadFailure from './LoadFailure';
import PhotoViewer from './PhotoViewer';
import ProgressivePhoto from './ProgressivePhoto';

type Props = { photos: DisplayMedia[] };

export default function PhotoPager({ photos }: Props) {
  const styles = useStyles();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const paging = usePhotoPaging(photos);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    if (width > 0) {
      const index = Math.round(event.nativeEvent.contentOffset.x / width);
      paging.setCurrentIndex(clamp(index, 0, photos.length - 1));
    }
  }

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.pager}
    >
      <ScrollView
        horizontal
        pagingEnabled
        scrollEnabled={photos.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={handleScroll}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={`View photo ${index + 1} of ${photos.length}`}
            onPress={() => setViewerIndex(index)}
            style={{ width, height: width / MEDIA_ASPECT_RATIO }}
          >
            <ProgressivePhoto
              photo={photo}
              loadState={paging.getLoadState(photo)}
              resizeMode="cover"
              onError={paging.markUriFailed}
            />
          </Touchable>
        ))}
      </ScrollView>
      {paging.hasCurrentFailed && (
        <LoadFailure kind="photo" isRemote onRetry={paging.retryCurrentPhoto} />
      )}
      {photos.length > 1 && (
        <MediaLabel
          label={`${paging.currentIndex + 1} / ${photos.length}`}
          style={styles.counter}
        />
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    pager: {
      width: '100%',
      aspectRatio: MEDIA_ASPECT_RATIO,
      backgroundColor: colors.border,
    },
    counter: {
      position: 'absolute',
      right: spacing.md,
      bottom: spacing.md,
      pointerEvents: 'none',
    },
  }),
);
