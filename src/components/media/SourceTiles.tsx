import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { opacities, radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { useTheme } from '../../hooks/theme/useTheme';
import type { MediaSource } from '../../services/mediaTypes';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

type Props = {
  kind: 'photo' | 'video';
  isDisabled: boolean;
  /** Its tile shows a spinner. */
  pendingSource: MediaSource | undefined;
  size?: 'regular' | 'compact';
  onSelect(source: MediaSource): void;
};

const TILES = {
  photo: [
    { source: 'camera', icon: 'camera-plus-outline', label: 'Take a photo' },
    {
      source: 'gallery',
      icon: 'image-multiple-outline',
      label: 'From gallery',
    },
  ],
  video: [
    { source: 'camera', icon: 'video-plus-outline', label: 'Record a video' },
    {
      source: 'gallery',
      icon: 'play-box-multiple-outline',
      label: 'From gallery',
    },
  ],
} as const;

export default function SourceTiles({
  kind,
  isDisabled,
  pendingSource,
  size = 'regular',
  onSelect,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const iconSize = size === 'regular' ? 32 : 24;

  return (
    <View style={styles.row}>
      {TILES[kind].map(({ source, icon, label }) => {
        const isBusy = source === pendingSource;
        return (
          <Touchable
            key={source}
            aria-label={label}
            aria-busy={isBusy}
            disabled={isDisabled}
            onPress={() => onSelect(source)}
            style={[
              styles.tile,
              styles[size],
              styles[source],
              isDisabled && !isBusy && styles.disabled,
            ]}
          >
            {isBusy ? (
              <ActivityIndicator
                aria-hidden
                color={colors.text}
                style={{ height: iconSize }}
              />
            ) : (
              <Icon name={icon} size={iconSize} />
            )}
            <Text variant="bodyStrong" align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    disabled: { opacity: opacities.disabled },
    tile: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      padding: spacing.md,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderRadius: radii.media,
    },
    regular: { minHeight: 132 },
    compact: { minHeight: 84 },
    camera: {
      borderColor: colors.primary,
      backgroundColor: colors.primarySoft,
    },
    gallery: { borderColor: colors.track, backgroundColor: colors.background },
  }),
);
