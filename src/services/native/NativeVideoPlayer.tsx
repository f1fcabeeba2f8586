import { useEffect, useEffectEvent, useState } from 'react';
import Video from 'react-native-video';
import { useOnBackground } from '../../hooks/useOnBackground';
import type { VideoPlayerProps } from '../mediaTypes';

type Outcome = 'ended' | 'failed';

export default function NativeVideoPlayer({
  uri,
  onLoad,
  onEnd,
  onError,
  style,
}: VideoPlayerProps) {
  const [isPaused, setIsPaused] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [outcome, setOutcome] = useState<Outcome>();

  const reportOutcome = useEffectEvent(() =>
    outcome === 'ended' ? onEnd() : onError(),
  );

  // The parent then unmounts the player, which would leave full screen open and black.
  useEffect(() => {
    if (outcome && !isFullScreen) {
      reportOutcome();
    }
  }, [outcome, isFullScreen]);

  // Android would resume on return, even after a pause from the player's controls.
  useOnBackground(true, () => setIsPaused(true));

  return (
    <Video
      source={{ uri }}
      controls
      paused={isPaused}
      resizeMode="contain"
      // The user pressed Play, so sound is expected with the ringer off too.
      ignoreSilentSwitch="ignore"
      onLoad={() => onLoad()}
      onEnd={() => setOutcome('ended')}
      onError={() => setOutcome('failed')}
      onPlaybackStateChanged={({ isPlaying }) => {
        if (isPlaying) {
          setOutcome(undefined);
        }
      }}
      onFullscreenPlayerDidPresent={() => setIsFullScreen(true)}
      onFullscreenPlayerDidDismiss={() => setIsFullScreen(false)}
      style={style}
    />
  );
}
