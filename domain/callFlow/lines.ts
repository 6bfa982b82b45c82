// ─── Call flow: each extension's part in a call ──────────────────────────────

import type { Extension } from '../model/extension';
import type { Flow } from './flow';
import type { Call, Leg, Line, Party } from './state';

export function partyOf({ number, name }: Extension): Party {
  return { number, name };
}

export function findLine(call: Call, extensionId: string | null): Line | undefined {
  return call.lines.find((line) => line.extensionId === extensionId);
}

/** An extension has one line however often the call returns to it, and so one log row. */
export function openLine(
  { call, at }: Flow,
  extension: Extension,
  details: Pick<Line, 'direction' | 'remote'> & Partial<Line>,
): Line {
  const existing = findLine(call, extension.id);
  if (existing) return existing;

  const line: Line = {
    extensionId: extension.id,
    userId: extension.userId,
    dialId: null,
    callerIdUsed: null,
    startedAt: at,
    others: [],
    notice: null,
    rungDevice: null,
    held: false,
    successor: null,
    pullableUntil: 0,
    viaQueue: false,
    missed: false,
    alertIfMissed: true,
    ...details,
  };
  call.lines.push(line);
  return line;
}

/** Notes that the leg is trying to reach the extension. */
export function seek(flow: Flow, leg: Leg, extension: Extension, viaQueue = false): Line {
  const line = openLine(flow, extension, {
    direction: 'in',
    remote: leg.party,
    callerIdUsed: flow.call.calledNumber,
    viaQueue,
  });
  line.viaQueue &&= viaQueue;
  if (!leg.soughtIds.includes(extension.id)) leg.soughtIds.push(extension.id);
  return line;
}

export function markMissed(call: Call, extensionIds: string[], missed: boolean): void {
  for (const line of call.lines) {
    if (extensionIds.includes(line.extensionId)) line.missed = missed;
  }
}

/** The leg has stopped looking for a person, without finding one. */
export function missSought({ call }: Flow, leg: Leg): void {
  markMissed(call, leg.soughtIds, true);
  leg.soughtIds = [];
}

/** The leg turns out to have wanted nobody, so those whom it sought keep no record of it. */
export function forgetSought({ call }: Flow, leg: Leg): void {
  const tookPart = (id: string): boolean => call.legs.some(({ extensionId }) => extensionId === id);
  call.lines = call.lines.filter(
    ({ extensionId }) => !leg.soughtIds.includes(extensionId) || tookPart(extensionId),
  );
  leg.soughtIds = [];
}
