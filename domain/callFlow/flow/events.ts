// ─── Call flow: writing down what happens to a call ──────────────────────────

import type { CallEventDetails, CallEventType, Named } from '../../model/callEvent';
import type { Call } from '../state/call';
import type { Flow } from './flow';

/** A caller who circles the menus all day must not grow the call without limit. */
const MAX_EVENTS = 80;

/** With `onlyFor`, the event tells of that extension's own settings and nobody else sees it. */
export function recordEvent(
  { call, at }: Flow,
  details: CallEventDetails & { at?: number },
  onlyFor: string | null = null,
): void {
  // The middle gives way, because a call's record rests on how it began and ended.
  if (call.events.length >= MAX_EVENTS) call.events.splice(MAX_EVENTS / 2, 1);
  call.events.push({ at, ...details, ...(onlyFor && { onlyFor }) });
}

export function hasEvent({ events }: Call, type: CallEventType): boolean {
  return events.some((event) => event.type === type);
}

/** Keeps the rest of an extension's, queue's, menu's or box's document out of an event. */
export function named({ id, name }: Named): Named {
  return { id, name };
}
