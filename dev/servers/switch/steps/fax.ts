// ─── Stand-in switch: the steps that send and receive a fax, and then hang up ───

import { looped } from '../audio/frames';
import { FAX_ANSWERING, FAX_CALLING } from '../audio/tones';
import { countPages, firstPages } from '../fax/tiff';
import { receivePages, sendPages, type FaxResult } from '../fax/transmission';
import { download } from '../http';
import type { Leg } from '../legs/leg';
import { DONE, type StepOf, type StepResult, type Turn } from './turn';

const UNREADABLE: FaxResult = { pages: 0, error: 'The pages could not be fetched' };

function conclude(leg: Leg, { pages, error }: FaxResult, recording?: string): StepResult {
  leg.leavings = {
    faxStatus: error ? 'failed' : 'success',
    faxPages: pages,
    faxError: error,
    recording,
  };
  leg.hangUp();
  return DONE;
}

async function readDocument(url: string): Promise<{ tiff: Buffer; pages: number }> {
  const tiff = await download(url);
  return { tiff, pages: await countPages(tiff) };
}

export async function sendFax(
  { exchange, leg, signal }: Turn,
  step: StepOf<'sendFax'>,
): Promise<StepResult> {
  await leg.answer();
  leg.hears = looped(FAX_CALLING);
  const document = await readDocument(step.url).catch(() => undefined);
  if (!document) return conclude(leg, UNREADABLE);

  return conclude(
    leg,
    await sendPages(exchange.waitingFaxes, { ...document, route: leg.route }, signal),
  );
}

export async function receiveFax({ exchange, leg, signal }: Turn): Promise<StepResult> {
  await leg.answer();
  leg.hears = looped(FAX_ANSWERING);
  const result = await receivePages(exchange.waitingFaxes, { route: leg.route }, signal);
  if (!result.tiff || result.pages === 0) return conclude(leg, result);

  const recording = leg.newRecordingName();
  exchange.recordings.put(recording, await firstPages(result.tiff, result.pages));
  return conclude(leg, result, recording);
}
