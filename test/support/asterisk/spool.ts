// ─── Asterisk for tests: the recordings on its disk ──────────────────────────

import { hash } from 'node:crypto';
import { readdirSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { eventually } from '../eventually';
import { STACK_FOLDER } from '../folders';

const RECORDINGS = join(STACK_FOLDER, 'asterisk/spool/recording');
const WAV_HEADER_BYTES = 44;

const messageFiles = (folder: string) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.wav'))
    .map((name) => join(folder, name));

/** Waits until a new message is being recorded, and gives its file. */
export function nextMessageFile(folder = RECORDINGS) {
  const earlier = messageFiles(folder);
  return eventually(() => messageFiles(folder).find((file) => !earlier.includes(file)));
}

/** Asterisk writes two seconds at a time. */
export const untilWrittenTo = (file: string) =>
  eventually(() => statSync(file).size > WAV_HEADER_BYTES);

/** The recording that a leg makes as its step number `seq` meets a full disk. Gives the undoing. */
export function fillDiskFor(legId: string, seq: number) {
  const file = join(RECORDINGS, `${hash('md5', `${legId}/${seq}`)}.wav`);
  symlinkSync('/dev/full', file);
  return () => rmSync(file, { force: true });
}
