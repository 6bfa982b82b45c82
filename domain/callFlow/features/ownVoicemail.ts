// ─── Call flow: a user dials their own voicemail ─────────────────────────────

import { boxSettingsOf } from '../../model/voicemail';
import type { Step } from '../../switchContract/steps';
import { findOwn, type Flow } from '../flow/flow';
import { addLeg } from '../flow/legs';
import { partyOf } from '../flow/participants';
import type { Dialler } from '../ringing/dialler';
import { outsider } from '../ringing/outside';
import { askForPin, openBox } from '../routing/mailbox';

/** It adds no participant, so it is in no call log. Anyone can lift a desk phone, so a PIN is asked if set. */
export async function callOwnVoicemail(
  flow: Flow,
  legId: string,
  { extension }: Dialler,
): Promise<Step> {
  const leg = addLeg(flow, { id: legId, role: 'caller', ...outsider(partyOf(extension)) });
  const boxId = extension.voicemailBoxId;
  const settings = await findOwn(flow, boxSettingsOf, boxId);
  return settings?.pinSetAt ? askForPin(leg, boxId, 0) : openBox(flow, leg, boxId);
}
