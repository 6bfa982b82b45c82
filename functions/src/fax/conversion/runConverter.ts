// ─── Fax conversion: runs it apart, within a time limit ──────────────────────

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Refusal } from '#domain/refusal';
import type { ConversionOrder, ConvertedFax, Host } from './convert';
import type { ConverterNews } from './converterProcess';
import { flawMessage, type UnusableFile } from './unusableFile';

export interface Converter {
  /** Where the build put the converter's program and its fonts. */
  folder: string;
  timeLimitMs: number;
  /** Rejects with an UnusableFile. */
  wordToPdf: Host['wordToPdf'];
}

const HEAP_LIMIT_MB = 384;

function refusalFor({ fileName, flaw = 'tooComplex', detail }: ConverterNews): Refusal {
  return fileName
    ? new Refusal('invalid-argument', flawMessage(flaw, fileName, detail))
    : new Refusal(
        'failed-precondition',
        'The pages could not be prepared. Try again, and tell the support desk if it keeps happening.',
      );
}

/**
 * A process of its own can be stopped in the middle of a page, gives all its memory back, and
 * is handed none of the server's secrets.
 */
export async function runConverter(
  order: ConversionOrder,
  { folder, timeLimitMs, wordToPdf }: Converter,
): Promise<ConvertedFax> {
  const converter = fork(join(folder, 'faxConverter.js'), {
    env: {
      FONTCONFIG_FILE: join(folder, 'fonts.conf'),
      PANGOCAIRO_BACKEND: 'fontconfig',
      XDG_CACHE_HOME: tmpdir(),
    },
    execArgv: [`--max-old-space-size=${HEAP_LIMIT_MB}`],
    serialization: 'advanced',
    timeout: timeLimitMs,
    killSignal: 'SIGKILL',
  });
  const known: ConverterNews = {};
  const send = (message: object): boolean => converter.send(message, () => undefined);

  function giveUp({ flaw }: UnusableFile): void {
    known.flaw = flaw;
    converter.kill('SIGKILL');
  }

  converter.on('message', ({ word, ...news }: ConverterNews) => {
    Object.assign(known, news);
    if (word) wordToPdf(word).then(send, giveUp);
  });
  send(order);
  await once(converter, 'close');

  if (!known.fax) throw refusalFor(known);
  return known.fax;
}
