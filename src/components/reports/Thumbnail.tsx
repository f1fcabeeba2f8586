import { useCallback, useEffect, useState } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { MediaKind } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { radii, spacing } from '../../config/theme';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { formatDuration } from '../../utils/formatQuantity';
import Icon from '../ui/Icon';
import MediaLabel from '../ui/MediaLabel';
import Text from '../ui/Text';

type Props = {
  kind: MediaKind;
  /** Absolute. A voice note has none. */
  uri?: string | null;
  durationS?: number | null;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
};

const WAVEFORM_BAR_HEIGHTS = [8, 32, 16, 12, 10, 18, 22, 28, 24, 12];

export default function Thumbnail({ kind, uri, durationS, style }: Props) {
  const styles = useStyles();
  const duration = durationS ? formatDuration(durationS) : null;
  const isOffline = useIsOffline();
  const [failedUri, setFailedUri] = useState<Props['uri']>();
  const markUriFailed = useCallback(() => setFailedUri(uri), [uri]);

  // Mounting the image again repeats its request.
  useEffect(() => {
    if (!isOffline) {
      setFailedUri(undefined);
    }
  }, [isOffline]);
  // A phone whose data bundle has run out stays "online" throughout.
  useEffect(() => {
    if (failedUri) {
      return queryClient.getQueryCache().subscribe(event => {
        if (event.type === 'updated' && event.action.type === 'success') {
          setFailedUri(undefined);
        }
      });
    }
  }, [failedUri]);

  if (kind === 'audio') {
    return (
      <View aria-hidden style={[styles.thumbnail, styles.voiceNote, style]}>
        <View style={styles.waveform}>
          {WAVEFORM_BAR_HEIGHTS.map((height, index) => (
            <View key={index} style={[styles.waveformBar, { height }]} />
          ))}
        </View>
        {duration !== null && <Text variant="label">{duration}</Text>}
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.thumbnail, style]}>
      <Icon name="image-outline" size={24} color="inputBorder" />
      {uri && uri !== failedUri ? (
        <Image
          key={uri}
          source={{ uri }}
          onError={markUriFailed}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {duration !== null && (
        <MediaLabel icon="play" label={duration} style={styles.duration} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    thumbnail: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.media,
      backgroundColor: colors.surfaceMuted,
    },
    voiceNote: { gap: 6, backgroundColor: colors.warningSoft },
    waveform: {
      width: '62%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    waveformBar: {
      width: '5.5%',
      borderRadius: radii.pill,
      backgroundColor: colors.text,
    },
    duration: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
  }),
);
