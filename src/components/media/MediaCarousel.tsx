import { StyleSheet, View } from 'react-native';
import type { MediaResponse } from '../../api/generated';
import { spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { resolveRemoteMedia } from './displayMedia';
import PhotoPager from './PhotoPager';
import VideoView from './VideoView';
import VoicePlayer from './VoicePlayer';

type Props = { media: MediaResponse[] };

/** A report's photos, video or voice note, at the width of its parent. */
export default function MediaCarousel({ media }: Props) {
  const styles = useStyles();

  if (media.length === 0) {
    return null;
  }
  const items = media.map(resolveRemoteMedia);
  const [{ id, kind }] = media;

  // The key resets the paging and playback state in a recycled list row.
  return (
    <View key={id}>
      {kind === 'photo' && <PhotoPager photos={items} />}
      {kind === 'video' && <VideoView video={items[0]} />}
      {kind === 'audio' && (
        <View style={styles.voiceBackdrop}>
          <VoicePlayer voiceNote={items[0]} style={styles.voicePlayer} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    voiceBackdrop: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xl,
      backgroundColor: colors.warningSoft,
    },
    voicePlayer: { borderWidth: 0, backgroundColor: colors.surface },
  }),
);
