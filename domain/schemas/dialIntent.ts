// ─── Schemas: what the app says when it dials ────────────────────────────────

import { z } from 'zod';

import { e164Field, idField } from './fields';

export const dialIntentSchema = z
  .object({ dialId: idField, callerId: e164Field, pullCallId: idField, meetingId: idField })
  .partial();
