// ─── Calls: passing fax and meeting calls to their own code ──────────────────

import {
  serviceCallId,
  type CallService,
  type HandOver,
  type ServiceName,
} from '#domain/callFlow/engine/services';
import { hangUp } from '#domain/callFlow/flow/legs';
import type { SwitchEvent } from '#domain/switchContract/events';
import { ACKNOWLEDGED, type Step, type SwitchReply } from '#domain/switchContract/steps';
import { faxCalls } from '../fax/faxCalls';
import { meetingCalls } from '../meetings/meetingCalls';

export const CALL_SERVICES: Record<ServiceName, CallService> = {
  fax: faxCalls,
  meeting: meetingCalls,
};

export async function handOver({ service, event, arrival }: HandOver): Promise<Step> {
  const step = await CALL_SERVICES[service].start(event, arrival);
  return { callId: serviceCallId(service, event.legId), ...step };
}

export async function passToService(name: ServiceName, event: SwitchEvent): Promise<SwitchReply> {
  const service = CALL_SERVICES[name];
  switch (event.type) {
    // Only a SIP transfer starts a leg again, and these calls allow none.
    case 'start':
      return hangUp('refused');
    case 'finished':
    case 'commanded':
      return service.next(event);
    case 'answered':
    case 'held':
      return ACKNOWLEDGED;
    case 'ended':
      await service.ended(event);
      return ACKNOWLEDGED;
  }
}
