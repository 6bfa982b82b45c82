// ─── Send queue: messages and read marks ─────────────────────────────────────

import { serverTimestamp } from 'firebase/firestore';

import { gistOf } from '#domain/chat/previews';
import {
  membershipId,
  membershipsOf,
  messagesOf,
  readMarksOf,
  type Mention,
  type Message,
  type SharedFile,
} from '#domain/model/chat';
import { isPassingFailure } from '../../utils/failure';
import { reaction } from './reactionSender';
import { resolveMentions } from './resolveMentions';
import { waitForRow } from '../data/catchingUp';
import { changeDocument, fetchDocument, putDocument, removeDocument } from '../data/documents';
import { createRow, patchRow, removeRow } from '../data/rowChanges';
import type { LocalFile } from '../media/localFiles';
import type { OperationChanges } from '../sendQueue/operationChanges';
import type { Sender } from '../sendQueue/sender';
import type { Envelope, Wording } from './chat';
import { createOnce } from './createOnce';
import { flagEntry, patchMembership } from './inboxChanges';
import type { WithLocalFiles } from './thread';
import { clearFinishedTyping } from './typing';

function mentionsOf({ place, text, mentions }: Wording): Promise<Mention[]> {
  return resolveMentions(place.companyId, text, mentions);
}

interface NewMessage extends Wording {
  files: LocalFile[];
  replyToId?: string;
  /** Set on a forwarded message, even one without files. */
  forwardedFiles?: SharedFile[];
}

/** Firestore refuses a field that is undefined. */
function originOf({
  replyToId,
  forwardedFiles,
}: NewMessage): Pick<Message, 'replyToId' | 'forwarded'> {
  return { ...(replyToId && { replyToId }), ...(forwardedFiles && { forwarded: true }) };
}

const message: Sender<NewMessage> = {
  async send(payload, delivery) {
    const { place, userId, text, files, forwardedFiles } = payload;
    // Passing on somebody's words must not alert again those whom they named.
    const mentions = forwardedFiles ? [] : await mentionsOf(payload);
    const fields = {
      ...originOf(payload),
      senderId: userId,
      text,
      mentions,
      sentAt: serverTimestamp(),
      editedAt: null,
    };
    await createOnce(
      { collection: messagesOf(place), envelope: payload, files, forwardedFiles, fields },
      delivery,
    );
    // Only now, since writes go out in order and the message would wait for this one.
    clearFinishedTyping(payload);
  },

  changes(payload, item) {
    const { place, userId, text, mentions, files, forwardedFiles } = payload;
    const { id, queuedAt } = item;
    const gist = gistOf({ text, files: forwardedFiles ?? files });
    return [
      createRow<Message & WithLocalFiles>(messagesOf(place), {
        id,
        conversationId: place.conversationId,
        senderId: userId,
        text,
        mentions,
        ...originOf(payload),
        files: forwardedFiles ?? [],
        localFiles: files,
        sentAt: queuedAt,
        editedAt: null,
      }),
      ...flagEntry(payload, gist, item),
      patchMembership(payload, { sent: { gist, at: queuedAt } }),
    ];
  },

  // The conversation's preview is written with the message's number.
  confirm: ({ place }, { id, signal }) =>
    waitForRow(messagesOf(place), id, (row) => !row || Boolean(row.number), signal),
};

const messageEdit: Sender<Wording & { messageId: string }> = {
  async send(edit) {
    const { place, messageId, text } = edit;
    const messages = messagesOf(place);
    const [stored, mentions] = await Promise.all([
      fetchDocument(messages, messageId),
      mentionsOf(edit),
    ]);
    // It was deleted on another device, or reworded before it went out.
    if (!stored || (stored.text === text && stored.mentions.length === mentions.length)) return;
    await changeDocument(messages, messageId, { text, mentions, editedAt: serverTimestamp() });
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
  changes({ messageId, ...envelope }) {
    const listEdit = { field: 'deletedIds', value: messageId, included: true };
    return [
      removeRow(messagesOf(envelope.place), messageId),
      patchMembership(envelope, {}, { listEdit }),
    ];
  },
};

/** `readNumber` only lowers the count on this device, until the server has worked it out. */
const readMark: Sender<Envelope & { readAt: number; readNumber?: number }> = {
  async send({ place, userId, readAt }) {
    try {
      await putDocument(readMarksOf(place), { id: userId, readAt });
    } catch (error) {
      // A refusal means that another device has read further, or that the user has left.
      if (isPassingFailure(error)) throw error;
    }
  },

  changes(mark) {
    const { place, userId, readAt, readNumber = 0 } = mark;
    return [
      createRow(readMarksOf(place), { id: userId, readAt }),
      patchRow(readMarksOf(place), userId, { readAt }, { onlyIf: [['readAt', '<', readAt]] }),
      patchMembership(mark, { readAt }, { onlyIf: [['readAt', '<', readAt]] }),
      patchMembership(mark, { readNumber }, { onlyIf: [['readNumber', '<', readNumber]] }),
    ];
  },

  confirm({ place, userId, readAt }, { signal }) {
    const id = membershipId(place.conversationId, userId);
    return waitForRow(
      membershipsOf(place.companyId),
      id,
      (row) => !row || row.readAt >= readAt,
      signal,
    );
  },
};

export const chatSenders = { message, messageEdit, messageDeletion, reaction, readMark };

export const chatOperationChanges: OperationChanges = {
  muteConversation({ conversationId, muted }, { account: { user } }) {
    const place = { companyId: user.companyId, conversationId };
    return [patchMembership({ place, userId: user.id }, { muted })];
  },
};
