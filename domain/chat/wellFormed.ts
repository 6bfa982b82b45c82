// ─── Domain: makes what a colleague's app wrote safe to use ──────────────────

import { messageSchema, type Message, type WithFiles } from '../model/chat';

// The rules cannot look inside a list's items, so a list of the wrong shape is read as empty.
const mentions = messageSchema.shape.mentions.catch([]);
const files = messageSchema.shape.files.catch([]);
const attachmentKeys = messageSchema.shape.attachmentKeys.catch([]);

export function withWellFormedFiles<Row extends WithFiles>(row: Row): Row {
  return {
    ...row,
    files: files.parse(row.files),
    attachmentKeys: attachmentKeys.parse(row.attachmentKeys),
  };
}

export function wellFormedMessage(message: Message): Message {
  return { ...withWellFormedFiles(message), mentions: mentions.parse(message.mentions) };
}
