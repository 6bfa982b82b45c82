// ─── Admin: looking through a company's set-up for what reaches nobody ───────

import { deadEndsIn, type DeadEnd } from '#domain/admin/deadEnds';
import { MAX_CALL_HANDLERS } from '#domain/model/callHandling';
import type { User } from '#domain/model/user';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import {
  companyNumbers,
  queuesByName,
  receptionistsByName,
  sharedBoxesByName,
} from '#domain/queries/admin';
import { spareExtensions } from '#domain/queries/directory';
import { rotasByName } from '#domain/queries/rotas';
import { findRow, findRows } from '../core/database';
import { companyOf } from './lookups';

/** The most spares, numbers and shared boxes, each, that are looked through. */
const MOST_CHECKED = 10_000;

export async function listDeadEnds(admin: User): Promise<DeadEnd[]> {
  const { companyId } = admin;
  const [company, spares, numbers, sharedBoxes, receptionists, queues, rotas] = await Promise.all([
    companyOf(admin),
    findRows(spareExtensions(companyId), MOST_CHECKED),
    findRows(companyNumbers(companyId), MOST_CHECKED),
    findRows(sharedBoxesByName(companyId), MOST_CHECKED),
    findRows(receptionistsByName(companyId), MAX_CALL_HANDLERS),
    findRows(queuesByName(companyId), MAX_CALL_HANDLERS),
    findRows(rotasByName(companyId), MAX_CALL_HANDLERS),
  ]);
  const spareBoxes = await Promise.all(
    spares.map(({ voicemailBoxId }) => findRow(voicemailBoxesOf(companyId), voicemailBoxId)),
  );
  const boxes = [...sharedBoxes, ...spareBoxes.filter((box) => box !== undefined)];
  return deadEndsIn({ company, spares, numbers, boxes, receptionists, queues, rotas });
}
