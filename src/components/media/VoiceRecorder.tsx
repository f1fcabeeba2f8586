import { StyleSheet, View } from 'react-native';
import { fixedColors, radii, spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/device/useIsShortScreen';
import {
  LEVEL_SAMPLE_COUNT,
  type RecordingState,
} from '../../hooks/media/useMediaCapture';
import { MAX_VOICE_NOTE_DURATION_S } from '../../services/media/limits';
import { formatDuration } from '../../utils/formatQuantity';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import Waveform from './Waveform';

type Props = {
  /** Undefined until the recording starts. */
  recording: RecordingState | undefined;
  onStart(): void;
  onStop(): void;
};

const BUTTON_SIZE = 88;
const COMPACT_BUTTON_SIZE = 60;

export default function VoiceRecorder({ recording, onStart, onStop }: Props) {
  const isCompact = useIsShortScreen();
  const { elapsedMs, levels } = recording ?? { elapsedMs: 0, levels: [] };
  const buttonSize = isCompact ? COMPACT_BUTTON_SIZE : BUTTON_SIZE;

  const timer = (
    <View style={isCompact ? styles.compactTimer : styles.timer}>
      {recording ? (
        <Badge label="Recording" tone="danger" icon="circle" />
      ) : (
        <Badge label="Ready" icon="microphone-outline" />
      )}
      <Text
        role="timer"
        variant="display"
        style={[styles.time, !isCompact && styles.largeTime]}
      >
        {formatDuration(elapsedMs / 1000)}
      </Text>
      <Text variant="caption" color="textMuted">
        {`Stops by itself at ${formatDuration(MAX_VOICE_NOTE_DURATION_S)}`}
      </Text>
    </View>
  );
  const waveform = (
    <Waveform
      levels={Array.from(
        { length: LEVEL_SAMPLE_COUNT },
        (_, index) => levels[index] ?? 0,
      )}
      activeCount={levels.length}
      height={isCompact ? 40 : 68}
    />
  );
  const button = (
    <Touchable
      aria-label={recording ? 'Stop recording' : 'Start recording'}
      onPress={recording ? onStop : onStart}
      style={styles.control}
    >
      <View style={styles.ring}>
        <View style={[StyleSheet.absoluteFill, styles.ringFill]} />
        <View
          style={[styles.button, { width: buttonSize, height: buttonSize }]}
        >
          <Icon
            name={recording ? 'stop' : 'microphone'}
            size={buttonSize / 2}
            color="onPrimary"
          />
        </View>
      </View>
      <Text variant={isCompact ? 'label' : 'bodyStrong'}>
        {recording ? 'Tap to stop' : 'Tap to record'}
      </Text>
    </Touchable>
  );

  return isCompact ? (
    <Card variant="muted" style={styles.compactCard}>
      <View style={styles.compactRow}>
        {timer}
        {button}
      </View>
      {waveform}
    </Card>
  ) : (
    <Card variant="muted" style={styles.card}>
      {timer}
      {waveform}
      {button}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl },
  compactCard: { gap: spacing.md, padding: spacing.lg },
  compactRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  timer: { alignItems: 'center' },
  compactTimer: { flex: 1, alignItems: 'flex-start' },
  time: { marginTop: spacing.sm, fontVariant: ['tabular-nums'] },
  largeTime: { marginTop: spacing.lg, fontSize: 48, lineHeight: 56 },
  control: { minWidth: BUTTON_SIZE, alignItems: 'center', gap: spacing.sm },
  ring: { padding: spacing.sm },
  ringFill: {
    borderRadius: radii.pill,
    backgroundColor: fixedColors.primary,
    opacity: 0.2,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.primary,
  },
});
