import Video from 'react-native-video';
import type { VideoPlayerProps } from '../mediaTypes';

export default function NativeVideoPlayer({
  uri,
  onLoad,
  onEnd,
  onError,
  style,
}: VideoPlayerProps) {
  return (
    <Video
      source={{ uri }}
      controls
      resizeMode="contain"
      // The user pressed Play, so sound is expected with the ringer off too.
      ignoreSilentSwitch="ignore"
      onLoad={() => onLoad()}
      onEnd={onEnd}
      onError={() => onError()}
      style={style}
    />
  );
}
