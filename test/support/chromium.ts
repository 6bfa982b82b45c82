// ─── Test support: the system's Chromium, kept off the network ───────────────

import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const chromiumOnPath = () => NAMES.flatMap((name) => which.sync(name, { nothrow: true }) ?? [])[0];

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
