// ─── Call flow: a call that brings a fax ─────────────────────────────────────

import { longestTransmissionMs, MAX_FAX_PAGES } from '../../../fax/limits';
import type { PhoneNumber } from '../../../model/phoneNumber';
import type { Step } from '../../../switchContract/steps';
import { recordEvent } from '../../flow/events';
import type { Behaviour, Flow } from '../../flow/flow';
import { hangUp } from '../../flow/legs';
import type { Leg } from '../../state/call';

export function answerFax(flow: Flow, leg: Leg, { assignedTo, e164 }: PhoneNumber): Step {
  if (!assignedTo) return hangUp();

  leg.connectedAt = flow.at;
  leg.activity = { kind: 'receivingFax', extensionId: assignedTo };
  return { do: 'receiveFax', stationId: e164 };
}

export const receivingFax: Behaviour<'receivingFax'> = {
  finished: () => hangUp(),

  takeResult(flow, leg, { extensionId }, { recording, at, faxPages, faxStatus }) {
    if (!recording) return;
    const { call, effects } = flow;
    if (faxPages > 0) recordEvent(flow, { type: 'faxed', pages: faxPages });
    const fax = {
      id: call.id,
      companyId: call.companyId,
      extensionId,
      recording,
      remoteE164: leg.party.number,
      createdAt: at,
      pages: faxPages,
      isComplete: faxStatus === 'success',
    };
    effects.push({ kind: 'fileFax', fax });
  },

  deadline: ({ startedAt }) => startedAt + longestTransmissionMs(MAX_FAX_PAGES),
};
