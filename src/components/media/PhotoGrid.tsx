import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { useTheme } from '../../hooks/theme/useTheme';
import type { LocalMedia } from '../../types/media';
import Text from '../ui/Text';
import { resolveLocalMedia } from './displayMedia';
import PhotoTile from './PhotoTile';
import RemoveButton from './RemoveButton';

type Props = {
  photos: LocalMedia[];
  /** The number of placeholders for photos that are being prepared. */
  pendingCount: number;
  isDisabled: boolean;
  onChange(photos: LocalMedia[]): void;
};

const CELL_PADDING = spacing.md / 2;
const TILE_ASPECT_RATIO = 1.05;

export default function PhotoGrid({
  photos,
  pendingCount,
  isDisabled,
  onChange,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <PhotoTile
            photo={resolveLocalMedia(photo)}
            label={`View photo ${index + 1}`}
            style={styles.tile}
          >
            <RemoveButton
              label={`Remove photo ${index + 1}`}
              isDisabled={isDisabled}
              onPress={() => onChange(photos.filter(item => item !== photo))}
            />
          </PhotoTile>
        </View>
      ))}
      {Array.from({ length: pendingCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          <View
            accessible
            role="progressbar"
            aria-label="Preparing photo"
            style={[styles.tile, styles.placeholder]}
          >
            <ActivityIndicator aria-hidden color={colors.textSecondary} />
            <Text variant="captionStrong" color="textSecondary">
              Preparing…
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
    cell: { width: '50%', padding: CELL_PADDING },
    tile: { width: '100%', aspectRatio: TILE_ASPECT_RATIO },
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      borderRadius: radii.media,
      backgroundColor: colors.surfaceMuted,
    },
  }),
);
