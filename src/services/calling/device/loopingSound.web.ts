// ─── Device: a sound that a browser repeats until told to stop ───────────────

import { Asset } from 'expo-asset';

export function loopingSound(asset: number): (on: boolean) => void {
  let player: HTMLAudioElement | undefined;
  let isOn = false;

  function load(): HTMLAudioElement {
    player ??= Object.assign(new Audio(Asset.fromModule(asset).uri), { loop: true });
    return player;
  }

  // Chrome does not start loading a hidden tab's first sound, so it is loaded while the page is used.
  window.addEventListener('pointerdown', load, { capture: true, once: true });
  window.addEventListener('keydown', load, { capture: true, once: true });

  return (on) => {
    if (on === isOn) return;
    isOn = on;
    if (!on) return player?.pause();

    load().currentTime = 0;
    // A page that nobody has touched yet may not make a sound. The screen still shows the call.
    load()
      .play()
      .catch(() => undefined);
  };
}
