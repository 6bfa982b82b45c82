// ─── Meetings: what a message in the room may hold ──────────────────────────

import { z } from 'zod';

import { paragraphsField } from '../schemas/fields';
import { MAX_ROOM_MESSAGE_LENGTH } from './limits';

export const roomMessageField = paragraphsField(MAX_ROOM_MESSAGE_LENGTH).min(1);

/** What crosses a direct connection. It names no author, since the connection does. */
export const directMessageSchema = z.object({ id: z.uuid(), text: roomMessageField });
export type DirectMessage = z.infer<typeof directMessageSchema>;
