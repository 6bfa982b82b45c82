// ─── Scripts: running Expo without its online services ───────────────────────

import { spawn } from 'node:child_process';
import { once } from 'node:events';

export const EXPO_CLI: string = require.resolve('expo/bin/cli');

export const OFFLINE_EXPO: Record<string, string> = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export async function exportApp(
  project: string,
  options: string[],
  settings: Record<string, string> = {},
): Promise<void> {
  const expo = spawn(process.execPath, [EXPO_CLI, 'export', ...options], {
    cwd: project,
    env: { ...process.env, ...OFFLINE_EXPO, ...settings },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error('Expo could not bundle the app.');
}
