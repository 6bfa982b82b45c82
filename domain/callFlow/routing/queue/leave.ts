// ─── Queues: leaving one ─────────────────────────────────────────────────────

import { millisecondsInSecond } from 'date-fns/constants';

import {
  queuesOf,
  settingsOfQueue,
  type Destination,
  type Queue,
} from '../../../model/callHandling';
import { recordEvent } from '../../flow/events';
import { findOwn, type Flow } from '../../flow/flow';
import { sayGoodbye } from '../../flow/legs';
import type { Next, QueueWait } from '../../state/activity';
import type { Leg } from '../../state/call';
import type { JoinedWait } from '../../state/queueing';
import { giveUp } from '../voicemail';
import { secondsLeft } from './wait';

export function voicemailOfQueue({ overflowBoxId }: Queue): Destination {
  return { kind: 'voicemailBox', target: overflowBoxId };
}

export function recordWait(flow: Flow, joinedAt: number | null, at: number): void {
  if (joinedAt === null) return;
  const waitSec = Math.max(0, Math.round((at - joinedAt) / millisecondsInSecond));
  recordEvent(flow, { type: 'queueLeft', waitSec, at });
}

export function leaveToBeRungBack(flow: Flow, leg: Leg, { joinedAt }: QueueWait): Next {
  recordWait(flow, joinedAt, flow.at);
  recordEvent(flow, { type: 'ringBackRequested' });
  return sayGoodbye(leg, 'dialfinch/ring-back-promise');
}

/** For a caller whose time is up, or whose queue has no staff or has been deleted. */
export async function leaveQueue(flow: Flow, leg: Leg, wait: JoinedWait): Promise<Next> {
  const { queueId, joinedAt } = wait;
  if (flow.at > joinedAt) recordWait(flow, joinedAt, flow.at);

  const queue = await findOwn(flow, queuesOf, queueId);
  if (!queue) return giveUp(leg);
  if (secondsLeft(flow, queue, joinedAt) > 0) recordEvent(flow, { type: 'queueUnstaffed' });
  return settingsOfQueue(queue).overflowTo ?? voicemailOfQueue(queue);
}
