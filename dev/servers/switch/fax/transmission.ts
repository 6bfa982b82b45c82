// ─── Stand-in switch: a fax passing page by page between two machines ────────

import { lookFor, pause } from '../steps/waiting';

const PAGE_SECONDS = 1;
const PATIENCE_SECONDS = 10;

// The wording of spandsp, the fax library in Asterisk.
const NO_MACHINE = 'Timed out waiting for initial communication';
const DROPPED = 'The call dropped prematurely';

/** No modem runs here: the two ends of a call find each other by its route, and share this. */
export interface Transmission {
  route: string;
  tiff: Buffer;
  pages: number;
  confirmedPages: number;
}

export interface FaxResult {
  pages: number;
  /** Empty when every page went through. */
  error: string;
}

function resultOf({ pages, confirmedPages }: Transmission): FaxResult {
  return { pages: confirmedPages, error: confirmedPages === pages ? '' : DROPPED };
}

function unanswered(signal: AbortSignal): FaxResult {
  return { pages: 0, error: signal.aborted ? DROPPED : NO_MACHINE };
}

export async function sendPages(
  waiting: Set<Transmission>,
  document: Omit<Transmission, 'confirmedPages'>,
  signal: AbortSignal,
): Promise<FaxResult> {
  const fax = { ...document, confirmedPages: 0 };
  waiting.add(fax);
  await lookFor(() => !waiting.has(fax), signal, PATIENCE_SECONDS);
  if (waiting.delete(fax)) return unanswered(signal);

  await lookFor(() => fax.confirmedPages === fax.pages, signal);
  return resultOf(fax);
}

/** `tiff` is the whole document, of which only the first `pages` have arrived. */
export async function receivePages(
  waiting: Set<Transmission>,
  { route, mostPages = Infinity }: { route: string; mostPages?: number },
  signal: AbortSignal,
): Promise<FaxResult & { tiff?: Buffer }> {
  const claim = (): Transmission | undefined =>
    [...waiting].find((offered) => offered.route === route && waiting.delete(offered));
  const fax = await lookFor(claim, signal, PATIENCE_SECONDS);
  if (!fax) return unanswered(signal);

  while (fax.confirmedPages < Math.min(fax.pages, mostPages)) {
    await pause(PAGE_SECONDS, signal);
    if (signal.aborted) break;
    fax.confirmedPages += 1;
  }
  return { ...resultOf(fax), tiff: fax.tiff };
}
