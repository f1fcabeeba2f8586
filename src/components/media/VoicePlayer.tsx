import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  fixedColors,
  opacities,
  radii,
  sizes,
  spacing,
} from '../../config/theme';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import { useVoicePlayback } from '../../hooks/media/useVoicePlayback';
import { useTextColumnStyle } from '../../hooks/theme/useTextColumnStyle';
import { formatBytes, formatDuration } from '../../utils/formatQuantity';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Notice from '../ui/Notice';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import type { DisplayMedia } from './displayMedia';
import SeekBar from './SeekBar';

type Props = { voiceNote: DisplayMedia; style?: StyleProp<ViewStyle> };

const BUTTONS = {
  idle: { icon: 'play', label: 'Play voice note' },
  loading: { icon: null, label: 'Stop loading voice note' },
  playing: { icon: 'pause', label: 'Pause voice note' },
  paused: { icon: 'play', label: 'Play voice note' },
  failed: { icon: 'refresh', label: 'Retry voice note' },
} as const;

export default function VoicePlayer({ voiceNote, style }: Props) {
  const textColumnStyle = useTextColumnStyle();
  const isOffline = useIsOffline();
  const { status, positionMs, togglePlayback, seekTo } = useVoicePlayback(
    voiceNote.uri,
  );
  const { icon, label } = BUTTONS[status];
  const durationS = voiceNote.durationS ?? 0;
  const positionS = Math.min(positionMs / 1000, durationS);
  const isStopped = status === 'idle' || status === 'failed';
  const needsConnection = isOffline && voiceNote.isRemote && isStopped;

  return (
    <Card variant="muted" style={[styles.card, style]}>
      <View style={styles.header}>
        <Icon name="microphone-outline" size={18} color="textSecondary" />
        <Text variant="label" color="textSecondary" style={textColumnStyle}>
          {`Voice note · ${formatBytes(voiceNote.bytes)}`}
        </Text>
        <Text variant="label" style={styles.time}>
          {`${formatDuration(positionS)} / ${formatDuration(durationS)}`}
        </Text>
      </View>
      <View style={styles.controls}>
        <Touchable
          aria-label={label}
          disabled={needsConnection}
          onPress={() => togglePlayback()}
          style={[styles.button, needsConnection && styles.disabled]}
        >
          {icon ? (
            <Icon name={icon} size={30} color="onPrimary" />
          ) : (
            <ActivityIndicator aria-hidden color={fixedColors.onPrimary} />
          )}
        </Touchable>
        <SeekBar
          positionMs={positionS * 1000}
          durationMs={durationS * 1000}
          onSeek={seekTo}
        />
      </View>
      {needsConnection && (
        <Notice
          icon="cloud-off-outline"
          message="This voice note needs a connection"
        />
      )}
      {status === 'failed' && !needsConnection && (
        <Notice tone="danger" message="This voice note did not load" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  time: { fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.primary,
  },
  disabled: { opacity: opacities.disabled },
});
