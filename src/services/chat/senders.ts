// ─── Send queue: messages and read marks ─────────────────────────────────────

import { serverTimestamp } from 'firebase/firestore';

import { gistOf, ownPreview } from '#domain/chat/previews';
import { messagesOf, readMarksOf, type Mention, type Message } from '#domain/model/chat';
import { isPassingFailure } from '../../utils/failure';
import { resolveMentions } from './resolveMentions';
import { waitForRow } from '../data/catchingUp';
import { changeDocument, fetchDocument, putDocument, removeDocument } from '../data/documents';
import { createRow, patchRow, removeRow } from '../data/rowChanges';
import type { LocalFile } from '../media/localFiles';
import type { OperationChanges } from '../sendQueue/operationChanges';
import type { Sender } from '../sendQueue/sender';
import type { Envelope } from './chat';
import { createOnce } from './createOnce';
import { flagEntry, patchEntry, waitForEntry } from './inboxChanges';
import type { WithLocalFiles } from './thread';
import { stopTyping } from './typing';

type Wording = Envelope & { text: string; mentions: Mention[] };

async function mentionsOf({ place, text, mentions }: Wording): Promise<Mention[]> {
  if (!/[@#]/.test(text)) return [];
  return resolveMentions(place.companyId, text, mentions);
}

const message: Sender<Wording & { files: LocalFile[] }> = {
  async send(payload, delivery) {
    const { place, userId, text, files } = payload;
    const mentions = await mentionsOf(payload);
    const fields = { senderId: userId, text, mentions, sentAt: serverTimestamp(), editedAt: null };
    await createOnce({ collection: messagesOf(place), envelope: payload, files, fields }, delivery);
    // Only now, since writes go out in order and the message would wait for this one.
    stopTyping(payload);
  },

  changes(payload, item) {
    const { place, userId, text, mentions, files } = payload;
    const { id, queuedAt } = item;
    return [
      createRow<Message & WithLocalFiles>(messagesOf(place), {
        id,
        conversationId: place.conversationId,
        senderId: userId,
        text,
        mentions,
        files: [],
        localFiles: files,
        sentAt: queuedAt,
        editedAt: null,
      }),
      ...flagEntry(payload, gistOf(payload), item),
      patchEntry(payload, { preview: ownPreview(payload) }),
      patchEntry(payload, { activeAt: queuedAt }, ['activeAt', '<', queuedAt]),
    ];
  },

  async confirm(payload, { id, signal }) {
    const messages = messagesOf(payload.place);
    const deletion = waitForRow(messages, id, (row) => !row, signal);
    const sent = await waitForRow(messages, id, () => true, signal);
    if (!sent) return;
    const preview = waitForEntry(payload, ({ activeAt }) => activeAt >= sent.sentAt, signal);
    await Promise.race([preview, deletion]);
  },
};

const messageEdit: Sender<Wording & { messageId: string }> = {
  async send(edit) {
    const { place, messageId, text } = edit;
    const changes = { text, mentions: await mentionsOf(edit), editedAt: serverTimestamp() };
    try {
      await changeDocument(messagesOf(place), messageId, changes);
    } catch (error) {
      // Deleted on another device, it leaves nothing to edit.
      if (await fetchDocument(messagesOf(place), messageId)) throw error;
    }
  },

  changes(edit, item) {
    const { place, messageId, text, mentions } = edit;
    return [
      patchRow(messagesOf(place), messageId, { text, mentions, editedAt: item.queuedAt }),
      ...flagEntry(edit, gistOf({ text, files: [] }), item),
    ];
  },
};

const messageDeletion: Sender<Envelope & { messageId: string }> = {
  send: ({ place, messageId }) => removeDocument(messagesOf(place), messageId),
  changes: ({ place, messageId }) => [removeRow(messagesOf(place), messageId)],
};

const readMark: Sender<Envelope & { readAt: number }> = {
  async send({ place, userId, readAt }) {
    try {
      await putDocument(readMarksOf(place), { id: userId, readAt });
    } catch (error) {
      // A refusal means that another device has read further, or that the user has left.
      if (isPassingFailure(error)) throw error;
    }
  },

  changes(mark) {
    const { place, userId, readAt } = mark;
    return [
      createRow(readMarksOf(place), { id: userId, readAt }),
      patchRow(readMarksOf(place), userId, { readAt }, { onlyIf: [['readAt', '<', readAt]] }),
      patchEntry(mark, { unreadCount: 0 }, ['activeAt', '<=', readAt]),
    ];
  },

  confirm: (mark, { signal }) => waitForEntry(mark, ({ readAt }) => readAt >= mark.readAt, signal),
};

export const chatSenders = { message, messageEdit, messageDeletion, readMark };

export const chatOperationChanges: OperationChanges = {
  muteConversation({ conversationId, muted }, { account: { user } }) {
    const place = { companyId: user.companyId, conversationId };
    return [patchEntry({ place, userId: user.id }, { muted })];
  },
};
