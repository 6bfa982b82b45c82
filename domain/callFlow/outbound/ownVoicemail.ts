// ─── Call flow: a user dials their own voicemail ─────────────────────────────

import { boxSettingsOf } from '../../model/voicemail';
import type { Step } from '../../switchContract/steps';
import { findOwn, type Flow } from '../flow';
import { askForPin, openBox } from '../inbound/mailbox';
import { addLeg } from '../legs';
import { partyOf } from '../lines';
import type { Dialler } from './dialler';
import { outsider } from './outside';

/** It opens no line, so it is in no call log. Anyone can lift a desk phone, so a PIN is asked if set. */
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
