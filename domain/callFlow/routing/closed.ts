// ─── Call flow: a receptionist or a queue that is closed ─────────────────────

import { localTimeOf } from '../../localTime';
import type { ClosedReason } from '../../model/calendar';
import type { Destination, LineHours } from '../../model/callHandling';
import { calendarOf, closureAt } from '../../openingHours';
import { recordEvent } from '../flow/events';
import { companyOf, type Behaviour, type Flow } from '../flow/flow';
import { say } from '../flow/prompts';
import type { Next } from '../state/activity';
import type { Leg } from '../state/call';
import { greetingSounds } from './greetings';
import { dialExtension, listenForKeys } from './keyedExtension';
import { giveUp } from './voicemail';

interface Closing {
  reason: ClosedReason;
  greetingId: string | null;
  /** The line before this one has just said so. */
  isKnownToCaller: boolean;
}

/** Undefined while the line is open. */
export async function findClosing(
  flow: Flow,
  { activity }: Leg,
  line: LineHours & { id: string },
): Promise<Closing | undefined> {
  const company = await companyOf(flow);
  const takesClosedCalls = activity.kind === 'hearingClosed' && activity.then?.target === line.id;
  // An out-of-hours menu or queue goes by its own hours alone, or a closure would cut off its cover.
  const isCover = takesClosedCalls && !line.followsCompanyHours;
  const calendar = isCover ? line : calendarOf(company, line);
  const reason = closureAt(calendar, flow.at, localTimeOf(flow.at, company.timeZone));
  if (!reason) return undefined;

  // The usual greeting may recite hours that a closure has made untrue.
  const greetingId = reason === 'closure' ? company.closure?.greetingId : line.closedGreetingId;
  return { reason, greetingId: greetingId ?? null, isKnownToCaller: takesClosedCalls && !isCover };
}

export async function sayClosed(
  flow: Flow,
  leg: Leg,
  { reason, greetingId, isKnownToCaller }: Closing,
  then: Destination | null,
): Promise<Next> {
  recordEvent(flow, { type: 'closed', reason });
  leg.activity = { kind: 'hearingClosed', then };
  if (isKnownToCaller) return then ?? giveUp(leg);

  const stock = say('dialfinch/closed');
  return listenForKeys((await greetingSounds(flow, greetingId, stock)) ?? stock);
}

export const hearingClosed: Behaviour<'hearingClosed'> = {
  finished: async (flow, leg, { then }, { digits }) =>
    (await dialExtension(flow, leg, digits)) ?? then ?? giveUp(leg),
};
