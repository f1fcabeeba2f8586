import { useEffect, useEffectEvent, useRef, useState } from 'react';
import Video, { type VideoRef } from 'react-native-video';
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
  const videoRef = useRef<VideoRef>(null);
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

  function pauseVideo() {
    videoRef.current?.pause();
  }

  useOnBackground(true, () => {
    // Android would resume on return, even after a pause from the player's controls.
    pauseVideo();
    // A link that reopens the app unmounts the player, which would leave Android's full screen open.
    videoRef.current?.setFullScreen(false);
  });

  return (
    <Video
      ref={videoRef}
      source={{ uri }}
      controls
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
      // Android's player does not pause itself for unplugged earphones or a ringing call.
      onAudioBecomingNoisy={pauseVideo}
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus) {
          pauseVideo();
        }
      }}
      onFullscreenPlayerDidPresent={() => setIsFullScreen(true)}
      onFullscreenPlayerDidDismiss={() => setIsFullScreen(false)}
      style={style}
    />
  );
}
