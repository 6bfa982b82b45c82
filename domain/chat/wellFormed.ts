// ─── Domain: makes what a colleague's app wrote safe to use ──────────────────

import { z } from 'zod';

import type { Message, WithFiles } from '../model/chat';
import { mentionSchema, sharedFileSchema } from '../schemas/chat';
import { mediaKeyField } from '../schemas/fields';

// The rules cannot look inside a list's items, so a list of the wrong shape is read as empty.
const mentions = z.array(mentionSchema).catch([]);
const files = z.array(sharedFileSchema).catch([]);
const attachmentKeys = z.array(mediaKeyField).catch([]);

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
