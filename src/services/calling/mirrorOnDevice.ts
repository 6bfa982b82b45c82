// ─── Calling: keeps the system's call screen in step ─────────────────────────

import { withOrigin } from '#domain/model/call';
import { useCallStore } from '../../stores/callStore';
import { useDeviceContactsStore } from '../../stores/deviceContactsStore';
import { isWide, useIsWide } from '../../theme/useIsWide';
import { partyName } from '../contacts/partyName';
import type { SystemCall } from './device/systemCall';
import { systemCalls } from './device/systemCalls';
import { isHeld, isLive, type Call } from './machine/call';
import { dispatch } from './phone';

let shownIds: string[] = [];

function stageOf({ phase }: Call): SystemCall['stage'] {
  return phase === 'ringing' || phase === 'connected' ? phase : 'connecting';
}

function toSystemCall(call: Call): SystemCall {
  const { id, number, direction, muted } = call;
  const name = withOrigin(partyName(number, call.name), call.server ?? undefined);
  return { id, number, name, direction, muted, held: isHeld(call), stage: stageOf(call) };
}

function mirror(): void {
  const { calls, minimised } = useCallStore.getState();
  // The phone shows a carrier call by itself.
  const live = calls.filter((call) => isLive(call) && call.mode === 'voip');
  const liveIds = live.map((call) => call.id);

  shownIds.filter((id) => !liveIds.includes(id)).forEach((id) => systemCalls.end(id));
  shownIds = liveIds;
  // Back to front, so that one call is held before the other takes over.
  [...live].reverse().forEach((call) => systemCalls.show(toSystemCall(call)));
  // In a wide window a call leaves the rest of the app in view, which a locked tablet must not show.
  const fillsWindow = !isWide() && live.some((call) => !minimised || call.phase === 'ringing');
  systemCalls.coverLockScreen(fillsWindow);
}

export function mirrorCallsOnDevice(): void {
  useCallStore.subscribe(mirror);
  useDeviceContactsStore.subscribe(mirror);
  useIsWide.subscribe(mirror);
  systemCalls.onAction(dispatch);
  systemCalls.start();
}
