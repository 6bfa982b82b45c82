// ─── Asterisk for tests: the recordings on its disk ──────────────────────────

import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { eventually } from '../eventually';
import { STACK_FOLDER } from '../folders';

const RECORDINGS = join(STACK_FOLDER, 'asterisk/spool/recording');
const WAV_HEADER_BYTES = 44;

const messageFiles = () =>
  readdirSync(RECORDINGS)
    .filter((name) => name.endsWith('.wav'))
    .map((name) => join(RECORDINGS, name));

/** Waits until a new message is being recorded, and gives its file. */
export function nextMessageFile() {
  const earlier = messageFiles();
  return eventually(() => messageFiles().find((file) => !earlier.includes(file)));
}

/** Asterisk writes two seconds at a time. */
export const untilWrittenTo = (file: string) =>
  eventually(() => statSync(file).size > WAV_HEADER_BYTES);
