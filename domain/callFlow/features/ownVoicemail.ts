// ─── Call flow: a user dials their own voicemail ─────────────────────────────

import { boxSettingsOf } from '../../model/voicemail';
import type { Step } from '../../switchContract/steps';
import { findOwn, type Flow } from '../flow/flow';
import { addLeg } from '../flow/legs';
import { partyOf } from '../flow/participants';
import { outsider } from '../ringing/outside';
import { askForPin, openBox } from '../routing/mailbox';
import type { CodeCall } from './takeCall';

/** It adds no participant, so it is in no call log. Anyone can lift a desk phone, so a PIN is asked if set. */
export async function callOwnVoicemail(flow: Flow, { event, dialler }: CodeCall): Promise<Step> {
  const { extension } = dialler;
  const leg = addLeg(flow, { id: event.legId, role: 'caller', ...outsider(partyOf(extension)) });
  const boxId = extension.voicemailBoxId;
  const settings = await findOwn(flow, boxSettingsOf, boxId);
  return settings?.pinSetAt ? askForPin(leg, boxId, 0) : openBox(flow, leg, boxId);
}
