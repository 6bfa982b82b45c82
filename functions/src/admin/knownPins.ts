// ─── Admin: cancels the voicemail PINs that a leaver may know ────────────────

import type { User } from '../../../domain/model/user';
import { boxesOfExtension } from '../../../domain/queries/voicemail';
import { findRows } from '../core/database';
import { removePin } from '../voicemail/pins';

const MOST_BOXES = 500;

/** A PIN opens its box from any phone, so those of shared boxes go as well. */
export async function cancelPinsKnownTo({ companyId, extensionId }: User): Promise<void> {
  if (!extensionId) return;
  const boxes = await findRows(boxesOfExtension(companyId, extensionId), MOST_BOXES);
  await Promise.all(boxes.map(({ id }) => removePin(companyId, id)));
}
