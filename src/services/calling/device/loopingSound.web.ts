// ─── Device: a sound that a browser repeats until told to stop ───────────────

import { Asset } from 'expo-asset';

export function loopingSound(asset: number): (on: boolean) => void {
  let player: HTMLAudioElement | undefined;

  return (on) => {
    if (!on) {
      player?.pause();
      player = undefined;
    } else if (!player) {
      player = new Audio(Asset.fromModule(asset).uri);
      player.loop = true;
      // A page that nobody has touched yet may not make a sound. The screen still shows the call.
      player.play().catch(() => undefined);
    }
  };
}
