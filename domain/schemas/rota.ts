// ─── Schemas: an on-call rota ────────────────────────────────────────────────

import { z } from 'zod';

import { MAX_ROTA_BACKUPS, MAX_ROTA_SWAPS, MAX_ROTA_TURNS } from '../model/rota';
import { clockTimeField, dateField, idField, nameField } from './fields';

export const rotaSchema = z.object({
  id: idField,
  name: nameField,
  /** A week each, in this order. Somebody may have more than one turn. */
  turnExtensionIds: z
    .array(idField)
    .min(1, 'Add at least one person.')
    .max(MAX_ROTA_TURNS, `A rota has at most ${MAX_ROTA_TURNS} turns.`),
  /** The day on which the first turn begins, in the company's time zone. */
  startsOn: dateField,
  handOverTime: clockTimeField,
  /** Each names its week by the middle day, which is still in it if the hand-over day is moved. */
  swaps: z
    .array(z.object({ midweek: dateField, extensionId: idField }))
    .max(MAX_ROTA_SWAPS, `At most ${MAX_ROTA_SWAPS} weeks can be swapped at a time.`),
  backupExtensionIds: z
    .array(idField)
    .max(MAX_ROTA_BACKUPS, `Choose at most ${MAX_ROTA_BACKUPS} backups.`),
  /** For a person's app, and then again for their mobile. */
  ringSeconds: z.number().int().min(5).max(60),
});
