import { useCallback, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { fixedColors, radii, shadows, spacing } from '../../config/theme';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import { useExclusivePlayback } from '../../hooks/media/useExclusivePlayback';
import { getServices } from '../../services/registry';
import { formatBytes, formatDuration } from '../../utils/formatQuantity';
import Icon from '../ui/Icon';
import MediaLabel from '../ui/MediaLabel';
import Touchable from '../ui/Touchable';
import { MEDIA_ASPECT_RATIO, type DisplayMedia } from './displayMedia';
import LoadFailure from './LoadFailure';

type Props = { video: DisplayMedia };

type Status = 'idle' | 'loading' | 'playing' | 'failed';

const PLAY_BUTTON_SIZE = 64;
const BACKDROP_BLUR_RADIUS = 16;

/** Shows the poster, and mounts the player only when it is pressed. */
export default function VideoView({ video }: Props) {
  const { VideoPlayer } = getServices();
  const needsConnection = useIsOffline() && video.isRemote;
  const [status, setStatus] = useState<Status>('idle');
  // A refetch can renew a signed URL, which must not restart the playback.
  const [playerUri, setPlayerUri] = useState(video.uri);
  const stopPlayback = useCallback(() => setStatus('idle'), []);
  const claimPlayback = useExclusivePlayback(stopPlayback);

  const isLoading = status === 'loading';
  const isUnavailable =
    status === 'failed' || (status === 'idle' && needsConnection);
  const size = formatBytes(video.bytes);
  const details =
    video.durationS === null
      ? size
      : `${formatDuration(video.durationS)} · ${size}`;

  function startPlayback() {
    claimPlayback();
    setPlayerUri(video.uri);
    setStatus('loading');
  }

  return (
    <View style={styles.container}>
      {(isLoading || status === 'playing') && (
        <VideoPlayer
          uri={playerUri}
          onLoad={() => setStatus('playing')}
          onEnd={stopPlayback}
          onError={() => setStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status !== 'playing' && video.previewUri !== null && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.poster]}>
          <Image
            source={{ uri: video.previewUri }}
            blurRadius={BACKDROP_BLUR_RADIUS}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
          <Image
            source={{ uri: video.previewUri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      {status !== 'playing' && (
        <MediaLabel icon="video" label={details} style={styles.details} />
      )}
      {status !== 'playing' && !isUnavailable && (
        <Touchable
          aria-label={
            isLoading ? 'Stop loading video' : `Play video, ${details}`
          }
          onPress={isLoading ? stopPlayback : startPlayback}
          style={styles.pressArea}
        >
          <View style={styles.playButton}>
            {isLoading ? (
              <ActivityIndicator aria-hidden color={fixedColors.onPrimary} />
            ) : (
              <Icon name="play" size={36} color="onPrimary" />
            )}
          </View>
        </Touchable>
      )}
      {isUnavailable && (
        <LoadFailure
          kind="video"
          isRemote={video.isRemote}
          onRetry={startPlayback}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    aspectRatio: MEDIA_ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: fixedColors.mediaBackground,
  },
  poster: { backgroundColor: fixedColors.mediaBackground },
  backdrop: { opacity: 0.6 },
  pressArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.primary,
    boxShadow: shadows.floating,
  },
  details: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    gap: spacing.xs,
  },
});
