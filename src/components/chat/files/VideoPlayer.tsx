// ─── Component: plays a shared video with the platform's controls ────────────

import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsCovered } from '../../../stores/coverStore';
import { NAVY } from '../../../theme/palettes';
import { Blank } from '../../ui/Blank';

export function VideoPlayer({ url }: { url: string }): ReactNode {
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const covered = useIsCovered();

  useEffect(() => {
    player.play();
  }, [player]);

  useEffect(() => {
    if (covered) player.pause();
  }, [covered, player]);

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

const styles = StyleSheet.create({
  // The player's own controls are white.
  video: { position: 'absolute', width: '100%', height: '100%', backgroundColor: NAVY.sky[0] },
});
