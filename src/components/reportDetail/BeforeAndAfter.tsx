import { StyleSheet, View } from 'react-native';
import type { MediaResponse } from '../../api/generated';
import { spacing } from '../../config/theme';
import { resolveRemoteMedia } from '../media/displayMedia';
import PhotoThumbnail from '../media/PhotoThumbnail';
import Thumbnail from '../reports/Thumbnail';
import MediaLabel from '../ui/MediaLabel';

type Props = { before: MediaResponse; after: MediaResponse };

export default function BeforeAndAfter({ before, after }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.tile}>
        {before.kind === 'photo' ? (
          <PhotoThumbnail
            photo={before}
            label="Before photo"
            style={styles.fill}
          />
        ) : (
          <Thumbnail
            kind={before.kind}
            uri={resolveRemoteMedia(before).previewUri}
            style={styles.fill}
          />
        )}
        <MediaLabel label="Before" style={styles.label} />
      </View>
      <View style={styles.tile}>
        <PhotoThumbnail photo={after} label="After photo" style={styles.fill} />
        <MediaLabel label="After" style={styles.label} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, aspectRatio: 4 / 3 },
  fill: { flex: 1 },
  label: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.sm,
    pointerEvents: 'none',
  },
});
