// ─── Fax conversion: runs it apart, within a time limit ──────────────────────

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Refusal } from '#domain/refusal';
import type { ConversionOrder, ConvertedFax } from './convert';
import type { ConverterNews } from './converterProcess';
import { flawMessage } from './unusableFile';

export interface Converter {
  program: string;
  timeLimitMs: number;
  chromiumPath: string | undefined;
}

const HEAP_LIMIT_MB = 384;

function refusalFor({ fileName, flaw = 'tooComplex' }: ConverterNews): Refusal {
  return fileName
    ? new Refusal('invalid-argument', flawMessage(flaw, fileName))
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
  { program, timeLimitMs, chromiumPath }: Converter,
): Promise<ConvertedFax> {
  const scratch = await mkdtemp(join(tmpdir(), 'fax-'));
  try {
    const converter = fork(program, {
      env: { PATH: process.env.PATH, HOME: scratch, TMPDIR: scratch, CHROMIUM_PATH: chromiumPath },
      execArgv: [`--max-old-space-size=${HEAP_LIMIT_MB}`],
      serialization: 'advanced',
      timeout: timeLimitMs,
      killSignal: 'SIGKILL',
    });
    const known: ConverterNews = {};
    converter.on('message', (news: ConverterNews) => Object.assign(known, news));
    converter.send(order, () => undefined);
    await once(converter, 'close');

    if (!known.fax) throw refusalFor(known);
    return known.fax;
  } finally {
    await rm(scratch, { recursive: true, force: true, maxRetries: 5 });
  }
}
