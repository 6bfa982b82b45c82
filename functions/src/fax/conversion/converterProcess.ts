// ─── Fax conversion: the process that opens users' files ─────────────────────

import { logFailure } from '../../core/log';
import { convert, type ConversionOrder, type ConvertedFax } from './convert';
import { TypesetterMissing } from './typesetter';
import { UnusableFile, type Flaw } from './unusableFile';

/** Each message adds to what the parent knows. */
export interface ConverterNews {
  /** The file to blame if no fax follows. Null when it would be our own fault. */
  fileName?: string | null;
  flaw?: Flaw;
  fax?: ConvertedFax;
}

function tell(news: ConverterNews): Promise<void> {
  return new Promise((resolve) => process.send?.(news, () => resolve()));
}

function newsOf(error: unknown): ConverterNews {
  if (error instanceof UnusableFile) return { flaw: error.flaw };
  logFailure('Converting a fax failed', error);
  return error instanceof TypesetterMissing ? { fileName: null } : { flaw: 'damaged' };
}

process.once('message', async (order: ConversionOrder) => {
  const converting = convert(order, (fileName) => tell({ fileName }));
  await tell(await converting.then((fax) => ({ fax }), newsOf));
  process.exit();
});
