// ─── Access rows: voicemail ──────────────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { forMembers, forOneself, type AccessRows, type Scene } from '../../support/access';
import { boxOf, leaveMessage } from '../../support/voicemail';

const forTheBox = { ...forMembers, outsider: 'permission-denied' } as const;
const forTheMessage = { ...forMembers, outsider: 'not-found' } as const;

const ownBox = ({ employee }: Scene) => ({ boxId: boxOf(employee).id });

const ownMessage = async ({ employee }: Scene) => ({
  voicemailId: (await leaveMessage(boxOf(employee))).id,
});

export const rows: AccessRows = {
  markVoicemail: {
    ...forTheMessage,
    input: async (scene) => ({ ...(await ownMessage(scene)), deleted: true }),
  },
  forwardVoicemail: {
    ...forTheMessage,
    input: async (scene) => ({
      ...(await ownMessage(scene)),
      requestId: randomUUID(),
      extensionId: scene.admin.extensionId,
    }),
  },
  setVoicemailPin: { ...forTheBox, input: (scene) => ({ ...ownBox(scene), pin: '482913' }) },
  removeVoicemailPin: { ...forTheBox, input: ownBox },
  setVoicemailEmail: { ...forTheBox, input: (scene) => ({ ...ownBox(scene), on: true }) },
  chooseGreeting: { ...forOneself, input: () => ({ greetingId: null }) },
};
