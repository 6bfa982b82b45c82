// ─── Meetings: calls into a meeting ──────────────────────────────────────────

import type { CallService } from '#domain/callFlow/engine/services';
import { hangUp } from '#domain/callFlow/flow/legs';
import type { Prompt } from '#domain/callFlow/flow/prompts';
import { readIntent } from '#domain/callFlow/ringing/dialler';
import { closureFor } from '#domain/meetings/admission';
import { attendeesOf, meetingsOf } from '#domain/model/meeting';
import type { Step } from '#domain/switchContract/steps';
import { database, findRow, refTo } from '../core/database';
import { hasConferencing } from './access';
import { askForCode, farewell, takeCode } from './dialIn';
import { releaseLeg } from './leaving';
import { callIdAt, stageOf, type Seated } from './legStage';
import { reconcileMeetings } from './reconciling';

/** By the closure that `sendAway` gave as its command. */
const PARTING_WORDS: Partial<Record<string, Prompt>> = {
  removed: 'conf-kicked',
  encrypted: 'conf-lockednow',
};

/** An app gets in only on the seat that `joinConference` gave it, and only with one leg. */
function connectApp(seated: Seated, legId: string): Promise<Step> {
  const attendees = attendeesOf(seated);
  return database.runTransaction(async (transaction) => {
    const meeting = await findRow(meetingsOf(seated.companyId), seated.meetingId, transaction);
    const attendee = await findRow(attendees, seated.userId, transaction);
    if (!meeting || !attendee || (attendee.legId ?? legId) !== legId) return hangUp('refused');
    if (meeting.e2eeOn || closureFor(meeting, attendee)) return hangUp('refused');

    transaction.update(refTo(attendees, attendee.id), { legId });
    const video = attendee.way === 'video';
    return { do: 'conference', room: meeting.roomName, video, callId: callIdAt(seated) };
  });
}

export const meetingCalls: CallService = {
  async start({ legId, intent }, { companyId, number, user, from }) {
    if (!(await hasConferencing(companyId))) return hangUp('refused');
    if (number) {
      const caller = { userId: user?.id ?? '', from: from.replace(/\D/g, '') };
      return askForCode({ stage: 'asking', companyId, ...caller, tries: 0 });
    }

    const meetingId = readIntent(intent)?.meetingId;
    if (!user || !meetingId) return hangUp('refused');
    return connectApp({ stage: 'in', companyId, meetingId, userId: user.id }, legId);
  },

  async next(event) {
    const leg = stageOf(event.callId);
    if (leg.stage === 'leaving') return hangUp();
    if (event.type === 'commanded')
      return farewell(PARTING_WORDS[event.commandId] ?? 'confbridge-conf-end');
    if (leg.stage === 'asking') return takeCode(leg, event.legId, event.digits);

    await releaseLeg(leg, leg.userId || event.legId, event.legId);
    return event.outcome === 'full' ? farewell('conf-full') : hangUp();
  },

  async ended({ callId, legId }) {
    const leg = stageOf(callId);
    if (leg.stage === 'in') await releaseLeg(leg, leg.userId || legId, legId);
  },

  reconcile: reconcileMeetings,
};
