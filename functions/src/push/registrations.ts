// ─── Push: the devices that a user is reached on ─────────────────────────────

import { pushRegistrationsOf, type PushRegistration } from '#domain/push';
import { registrationsOfUser, registrationsWithToken } from '#domain/queries/push';
import { database, findRow, findRows, refTo } from '../core/database';
import { eraseAll } from '../media/purge';

const MOST_DEVICES = 10;

export function devicesOf(userId: string): Promise<PushRegistration[]> {
  return findRows(registrationsOfUser(userId), MOST_DEVICES);
}

export function forgetDevicesOf(userId: string): Promise<void> {
  return eraseAll(registrationsOfUser(userId));
}

export function forgetToken(token: string): Promise<void> {
  return eraseAll(registrationsWithToken(token));
}

/** Leaves alone a registration that has been given a new token meanwhile. */
export function dropDeadToken({ id, userId }: PushRegistration, token: string): Promise<void> {
  const registrations = pushRegistrationsOf(userId);
  return database.runTransaction(async (transaction) => {
    const current = await findRow(registrations, id, transaction);
    const document = refTo(registrations, id);
    if (current?.token === token) transaction.delete(document);
    else if (current?.voipToken === token) transaction.update(document, { voipToken: null });
  });
}
