// ─── Records: the extensions whose presence a call shows in ──────────────────

import type { Call } from '../state/call';
import { extensionsOn, isLive, ringingTargets } from '../state/selectors';

export const PRESENCE_LISTS = ['liveCallIds', 'meetingCallIds', 'ringingCallIds'] as const;

/** For each of an Extension's lists, the extensions that have the call in it. */
export type CallPresence = Record<(typeof PRESENCE_LISTS)[number], string[]>;

/** Showing a ring costs two writes a person, so one that reaches more people is not shown. */
const MOST_SHOWN_RINGING = 5;

function extensionsRinging({ legs }: Call): string[] {
  const targets = legs.flatMap((leg) => ringingTargets(leg));
  const ids = new Set(targets.flatMap(({ extensionId }) => extensionId ?? []));
  return ids.size > MOST_SHOWN_RINGING ? [] : [...ids];
}

export function presenceIn(call: Call): CallPresence {
  return {
    liveCallIds: extensionsOn(call),
    meetingCallIds: call.legs
      .filter((leg) => isLive(leg) && leg.activity.kind === 'inConference')
      .flatMap(({ extensionId }) => extensionId ?? []),
    ringingCallIds: extensionsRinging(call),
  };
}
