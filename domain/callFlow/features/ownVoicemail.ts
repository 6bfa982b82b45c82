// ─── Call flow: a user dials their own voicemail ─────────────────────────────

import { boxSettingsOf } from '../../model/voicemail';
import type { Step } from '../../switchContract/steps';
import { findOwn, type Flow } from '../flow/flow';
import { askForPin, openBox } from '../routing/mailbox';
import { addServiceLeg, type CodeCall } from './takeCall';

/** Anyone can lift a desk phone, so a PIN is asked for if one is set. */
export async function callOwnVoicemail(flow: Flow, code: CodeCall): Promise<Step> {
  const leg = addServiceLeg(flow, code);
  const boxId = code.dialler.extension.voicemailBoxId;
  const settings = await findOwn(flow, boxSettingsOf, boxId);
  return settings?.pinSetAt ? askForPin(leg, boxId, 0) : openBox(flow, leg, boxId);
}
