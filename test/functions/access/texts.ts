// ─── Access: texts ───────────────────────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { textsOf } from '#domain/model/text';
import { outgoingText } from '#domain/texts/thread';
import { forMembers, type AccessRows, type Scene } from '../../support/access';
import { someMobile } from '../../support/company';
import { refTo } from '../../support/server';

const forTheLine = { ...forMembers, outsider: 'permission-denied' } as const;

const endsOf = ({ number }: Scene) => ({ businessE164: number.e164, outsideNumber: someMobile() });
const newText = (scene: Scene) => ({ ...endsOf(scene), id: randomUUID(), body: 'Hello' });

export const rows: AccessRows = {
  sendText: { ...forTheLine, input: newText },
  markTextsRead: { ...forTheLine, input: (scene) => ({ ...endsOf(scene), readCount: 1 }) },
  retryText: {
    ...forMembers,
    outsider: 'not-found',
    async input(scene) {
      const text = outgoingText({ ...newText(scene), sender: null }, Date.now());
      await refTo(textsOf(scene.company.id), text.id).set({ ...text, status: 'failed' });
      return { textId: text.id, attempt: 1 };
    },
  },
};
