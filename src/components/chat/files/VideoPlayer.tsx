// ─── Component: plays a shared video with the platform's controls ────────────

import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MediaUrl } from '../../../hooks/media/useMediaUrl';
import { isAudioTaken, watchAudio } from '../../../services/audio/audioSession';
import { NAVY } from '../../../theme/palettes';
import { Blank } from '../../ui/Blank';

interface VideoProps extends Pick<MediaUrl, 'renewIfOld'> {
  url: string;
}

interface PlaybackProps extends VideoProps {
  autoplay: boolean;
  onRetry(): void;
}

function Playback({ url, renewIfOld, autoplay, onRetry }: PlaybackProps): ReactNode {
  const player = useVideoPlayer(url, (created) => {
    created.timeUpdateEventInterval = 1;
  });
  const [unplayableUrl, setUnplayableUrl] = useState<string>();
  const reached = useRef({ url, seconds: 0 });

  // A long video outlasts its URL, and goes on from the same place with the next.
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (reached.current.url === url && currentTime > 0) reached.current.seconds = currentTime;
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error' && !renewIfOld()) setUnplayableUrl(url);
    if (status === 'readyToPlay' && reached.current.url !== url) {
      reached.current.url = url;
      player.seekBy(reached.current.seconds);
    }
  });

  useEffect(() => {
    if (autoplay) player.play();
  }, [autoplay, player]);

  if (url === unplayableUrl) {
    return (
      <Blank
        icon="videocam-off-outline"
        title="This video didn’t play"
        hint="Try again, or save it and open it in another player."
        action={{ label: 'Try again', run: onRetry }}
      />
    );
  }
  return (
    <VideoView
      player={player}
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      playsInline
      style={styles.video}
    />
  );
}

/** On iOS even a paused video view sets the audio to playback alone, which cuts a call's microphone. */
export function VideoPlayer(video: VideoProps): ReactNode {
  const isInCall = useSyncExternalStore(watchAudio, isAudioTaken);
  const [wasInterrupted, setWasInterrupted] = useState(false);
  const [tries, setTries] = useState(0);
  if (isInCall && !wasInterrupted) setWasInterrupted(true);

  if (!isInCall) {
    const retry = (): void => setTries(tries + 1);
    return <Playback key={tries} {...video} autoplay={!wasInterrupted} onRetry={retry} />;
  }
  return (
    <Blank
      icon="call-outline"
      title="Finish your call first"
      hint="This video can be played once your call or meeting has ended."
    />
  );
}

const styles = StyleSheet.create({
  // The player's own controls are white.
  video: { position: 'absolute', width: '100%', height: '100%', backgroundColor: NAVY.sky[0] },
});
