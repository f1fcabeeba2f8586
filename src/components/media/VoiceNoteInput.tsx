import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { MediaCapture } from '../../hooks/media/useMediaCapture';
import { requestConfirmation } from '../../stores/dialogStore';
import Button from '../ui/Button';
import LocalMediaPreview from './LocalMediaPreview';
import VoiceRecorder from './VoiceRecorder';

type Props = { capture: MediaCapture; onRemove(): void };

export default function VoiceNoteInput({ capture, onRemove }: Props) {
  const { recording } = capture.progress;

  async function confirmNewRecording() {
    const isConfirmed = await requestConfirmation({
      title: 'Record again?',
      message: 'The new recording will replace this one.',
      confirmLabel: 'Start recording',
      cancelLabel: 'Keep this one',
    });
    if (isConfirmed) {
      capture.addVoiceNote();
    }
  }

  if (recording || capture.media.length === 0) {
    return (
      <VoiceRecorder
        recording={recording}
        onStart={capture.addVoiceNote}
        onStop={capture.abortTask}
      />
    );
  }
  return (
    <>
      <LocalMediaPreview media={capture.media} />
      <View style={styles.actions}>
        <Button
          label="Record again"
          icon="microphone-outline"
          variant="secondary"
          size="compact"
          onPress={confirmNewRecording}
          style={styles.action}
        />
        <Button
          label="Remove"
          aria-label="Remove voice note"
          icon="trash-can-outline"
          variant="secondary"
          size="compact"
          onPress={onRemove}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1 },
});
