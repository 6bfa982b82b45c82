// ─── Transcripts: runs the speech model apart, within a time limit ───────────

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { millisecondsInMinute } from 'date-fns/constants';

const TIME_LIMIT_MS = 8 * millisecondsInMinute;

/**
 * Gives each clip's words, or an empty text. `folder` is where the build put the transcriber.
 * A process of its own keeps the model out of every other function, and is handed no secret.
 */
export async function runTranscriber(clips: Int16Array[], folder: string): Promise<string[]> {
  const transcriber = fork(join(folder, 'transcriber.js'), {
    env: {},
    execArgv: [],
    serialization: 'advanced',
    timeout: TIME_LIMIT_MS,
    killSignal: 'SIGKILL',
  });
  let texts: string[] | undefined;
  transcriber.once('message', (message: string[]) => (texts = message));
  transcriber.send(clips, () => undefined);

  const [status, signal] = await once(transcriber, 'close');
  if (!texts) throw Object.assign(new Error('The transcriber failed.'), { code: signal ?? status });
  return texts;
}
