// ─── Test support: the system's Chromium, kept off the network ───────────────

import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is missing: install it, or set CHROMIUM_PATH.');

  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--allow-loopback-in-peer-connection',
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
    ],
  };
}
