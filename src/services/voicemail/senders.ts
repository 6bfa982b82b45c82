// ─── Send queue: what voicemail operations do to rows ────────────────────────

import { boxSettingsOf, voicemailBoxesOf, voicemailsOf } from '#domain/model/voicemail';
import { createRow, patchRow } from '../data/rowChanges';
import type { OperationChanges } from '../sendQueue/operationChanges';

export const voicemailOperationChanges: OperationChanges = {
  markVoicemail: ({ voicemailId, heard: _heard, ...marks }, { account }) => [
    patchRow(voicemailsOf(account.company.id), voicemailId, marks),
  ],

  setVoicemailEmail({ boxId, on }, { account }) {
    const settings = boxSettingsOf(account.company.id);
    const listEdit = { field: 'emailUserIds', value: account.user.id, included: on };
    return [createRow(settings, { id: boxId }), patchRow(settings, boxId, {}, { listEdit })];
  },

  chooseGreeting({ greetingId }, { account: { company, extension } }) {
    if (!extension) return [];
    return [patchRow(voicemailBoxesOf(company.id), extension.voicemailBoxId, { greetingId })];
  },
};
