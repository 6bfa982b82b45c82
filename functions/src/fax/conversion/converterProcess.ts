// ─── Fax conversion: the process that opens users' files ─────────────────────

import { once } from 'node:events';

import { logFailure } from '../../core/log';
import { convert, type ConversionOrder, type ConvertedFax } from './convert';
import { UnusableFile, type Flaw } from './unusableFile';

/** Each message adds to what the parent knows. */
export interface ConverterNews {
  /** The file to blame if no fax follows. Null when it would be our own fault. */
  fileName?: string | null;
  flaw?: Flaw;
  detail?: string;
  /** A Word document. The parent, which holds the login to Gotenberg, replies with its PDF. */
  word?: Uint8Array;
  fax?: ConvertedFax;
}

function tell(news: ConverterNews): Promise<void> {
  return new Promise((resolve) => process.send?.(news, () => resolve()));
}

function newsOf(error: unknown): ConverterNews {
  if (error instanceof UnusableFile) return { flaw: error.flaw, detail: error.detail };
  logFailure('Converting a fax failed', error);
  return { flaw: 'damaged' };
}

async function wordToPdf(word: Uint8Array): Promise<Uint8Array> {
  const [[pdf]] = await Promise.all([once(process, 'message'), tell({ word })]);
  return pdf;
}

process.once('message', async (order: ConversionOrder) => {
  const converting = convert(order, { onFile: (fileName) => tell({ fileName }), wordToPdf });
  await tell(await converting.then((fax) => ({ fax }), newsOf));
  process.exit();
});
