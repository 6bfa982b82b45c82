// ─── Handlers: voicemail ─────────────────────────────────────────────────────

import type { voicemailOperations } from '#domain/api/voicemail';
import { asColleague } from '../core/caller';
import type { Handlers } from '../core/handlers';
import { requireOwnBox, requireOwnVoicemail } from './boxes';
import { setEmailForwarding } from './email';
import { forwardVoicemail } from './forward';
import { chooseGreeting } from './greeting';
import { markVoicemail } from './marks';
import { removePin, setPin } from './pins';

export const voicemailHandlers: Handlers<typeof voicemailOperations> = {
  forwardVoicemail,
  chooseGreeting: ({ greetingId }, caller) => chooseGreeting(greetingId, caller),

  async markVoicemail({ voicemailId, heard, ...marks }, caller) {
    await requireOwnVoicemail(caller, voicemailId);
    await markVoicemail(
      caller.companyId,
      voicemailId,
      marks,
      heard ? asColleague(caller) : undefined,
    );
  },

  async setVoicemailPin({ boxId, pin }, caller) {
    await requireOwnBox(caller, boxId);
    return { setAt: await setPin(caller.companyId, boxId, pin) };
  },

  async removeVoicemailPin({ boxId }, caller) {
    await requireOwnBox(caller, boxId);
    await removePin(caller.companyId, boxId);
  },

  async setVoicemailEmail({ boxId, on }, caller) {
    await requireOwnBox(caller, boxId);
    await setEmailForwarding(caller, boxId, on);
  },
};
