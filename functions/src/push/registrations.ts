// ─── Push: the devices that a user is reached on ─────────────────────────────

import { inGroupsOf } from '#domain/admin/groups';
import { MOST_VALUES_IN_A_FILTER } from '#domain/collection';
import { pushRegistrationsOf, type PushRegistration } from '#domain/push';
import {
  registrationsOfUser,
  registrationsOfUsers,
  registrationsWithToken,
} from '#domain/queries/push';
import { database, findRow, findRows, refTo } from '../core/database';
import { eraseAll } from '../media/purge';

const MOST_DEVICES = 10;

export function devicesOf(userId: string): Promise<PushRegistration[]> {
  return findRows(registrationsOfUser(userId), MOST_DEVICES);
}

async function devicesOfGroup(userIds: string[]): Promise<PushRegistration[]> {
  const limit = userIds.length * MOST_DEVICES;
  const devices = await findRows(registrationsOfUsers(userIds), limit);
  // Somebody with too many registrations must not crowd out a colleague's.
  return devices.length < limit ? devices : (await Promise.all(userIds.map(devicesOf))).flat();
}

/** Reads only the devices that there are, where asking for each user's would cost a read a user. */
export async function devicesOfAll(userIds: string[]): Promise<PushRegistration[]> {
  const groups = inGroupsOf(MOST_VALUES_IN_A_FILTER, userIds);
  return (await Promise.all(groups.map(devicesOfGroup))).flat();
}

/** A device's own id is chosen by its user, and two users can share it. */
export function deviceKeyOf({ userId, id }: Pick<PushRegistration, 'userId' | 'id'>): string {
  return `${userId}/${id}`;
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
