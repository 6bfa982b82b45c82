// ─── Component: plays a shared video with the platform's controls ────────────

import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isAudioTaken, watchAudio } from '../../../services/audio/audioSession';
import { NAVY } from '../../../theme/palettes';
import { Blank } from '../../ui/Blank';

function Playback({ url, autoplay }: { url: string; autoplay: boolean }): ReactNode {
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (autoplay) player.play();
  }, [autoplay, player]);

  if (status === 'error') {
    return (
      <Blank
        icon="videocam-off-outline"
        title="This video can’t be played here"
        hint="Save it, and open it in another player."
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
export function VideoPlayer({ url }: { url: string }): ReactNode {
  const isInCall = useSyncExternalStore(watchAudio, isAudioTaken);
  const [wasInterrupted, setWasInterrupted] = useState(false);
  if (isInCall && !wasInterrupted) setWasInterrupted(true);

  if (!isInCall) return <Playback url={url} autoplay={!wasInterrupted} />;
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
