import { View } from 'react-native';
import type { MediaCapture } from '../../hooks/media/useMediaCapture';
import CompressionProgress from './CompressionProgress';
import LocalMediaPreview from './LocalMediaPreview';
import RemoveButton from './RemoveButton';
import SourceTiles from './SourceTiles';

type Props = { capture: MediaCapture; onRemove(): void };

export default function VideoInput({ capture, onRemove }: Props) {
  const { compressedFraction, pendingSource } = capture.progress;

  if (capture.media.length > 0) {
    return (
      <View>
        <LocalMediaPreview media={capture.media} />
        <RemoveButton label="Remove video" onPress={onRemove} />
      </View>
    );
  }
  if (compressedFraction !== undefined) {
    return (
      <CompressionProgress
        fraction={compressedFraction}
        onCancel={capture.abortTask}
      />
    );
  }
  return (
    <SourceTiles
      kind="video"
      isDisabled={capture.isBusy}
      pendingSource={pendingSource}
      onSelect={capture.addVideo}
    />
  );
}
