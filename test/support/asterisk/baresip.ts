// ─── Test support: baresip, a SIP phone that shares no code with ours ────────

import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { LOOPBACK, PORTS } from '#dev/addresses';
import { startProgram } from '#dev/stack/program';
import { STACK_FOLDER } from '../folders';
import { toneWav } from '../media';
import type { SipLogin } from '../telephony/digest';

/** Baresip hangs up when its sound file runs out. */
const TONE_SECONDS = 120;

/** It registers, answers every call, and sends this tone. */
export async function startBaresip({ username, password }: SipLogin, tone: number) {
  const folder = join(STACK_FOLDER, 'baresip');
  const config = [
    `sip_listen ${LOOPBACK}:0`,
    `net_interface ${LOOPBACK}`,
    `dns_server ${LOOPBACK}:53`,
    'module_path /usr/lib/baresip/modules',
    'module g711.so',
    'module aufile.so',
    'module aubridge.so',
    'module_tmp account.so',
    'module_app menu.so',
    'audio_source aufile,tone.wav',
    'audio_player aubridge,nowhere',
  ];
  const account = `<sip:${username}@${LOOPBACK}:${PORTS.switchSip}>;auth_pass=${password}`;

  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'config'), `${config.join('\n')}\n`);
  writeFileSync(join(folder, 'accounts'), `${account};regint=60;answermode=auto\n`);
  writeFileSync(join(folder, 'tone.wav'), toneWav(tone, TONE_SECONDS));

  const lines: string[] = [];
  const stop = await startProgram({
    name: 'baresip',
    command: 'baresip',
    args: ['-4', '-f', folder],
    cwd: folder,
    logFile: join(folder, 'baresip.log'),
    readyWhen: /200 OK/,
    onLine: (line) => lines.push(line),
  });
  return { output: () => lines.join('\n'), stop };
}
