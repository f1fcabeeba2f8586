import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import type { LocalMedia } from '../../types/media';
import { resolveLocalMedia } from './displayMedia';
import PhotoTile from './PhotoTile';
import VideoView from './VideoView';
import VoicePlayer from './VoicePlayer';

type Props = { media: LocalMedia[] };

/** The aspect ratio of each tile in a row of one to four photos. */
const TILE_ASPECT_RATIOS = [2, 1.45, 1, 1];

/** Shows a draft's media, read-only. */
export default function LocalMediaPreview({ media }: Props) {
  const items = media.map(resolveLocalMedia);

  switch (media[0]?.kind) {
    case 'audio':
      return <VoicePlayer key={items[0].id} voiceNote={items[0]} />;
    case 'video':
      return (
        <View style={styles.video}>
          <VideoView key={items[0].id} video={items[0]} />
        </View>
      );
    default:
      return (
        <View style={styles.row}>
          {items.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              label={`View photo ${index + 1}`}
              style={[
                styles.tile,
                { aspectRatio: TILE_ASPECT_RATIOS[items.length - 1] },
              ]}
            />
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  video: { overflow: 'hidden', borderRadius: radii.media },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
