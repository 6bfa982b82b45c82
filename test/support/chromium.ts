// ─── Test support: the system's Chromium, kept off the network ───────────────

import { chromiumOnPath } from '#functions/src/fax/conversion/chromium';

export function chromiumOptions(...extraArgs: string[]) {
  const executablePath = process.env.CHROMIUM_PATH ?? chromiumOnPath();
  if (!executablePath) throw new Error('Chromium is missing: install it, or set CHROMIUM_PATH.');

  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      ...extraArgs,
    ],
  };
}
