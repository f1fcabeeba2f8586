import type { CSSProperties } from 'react';
import { View } from 'react-native';
import type { VideoPlayerProps } from '../../../src/services/mediaTypes';

export default function BrowserVideoPlayer({
  uri,
  onLoad,
  onEnd,
  onError,
  style,
}: VideoPlayerProps) {
  return (
    <View style={style}>
      <video
        src={uri}
        autoPlay
        controls
        onLoadedData={() => onLoad()}
        onEnded={() => onEnd()}
        onError={() => onError()}
        style={videoStyle}
      />
    </View>
  );
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};
