// ─── Send queue: how each kind of item goes out ──────────────────────────────

import type { InputOf, OperationName } from '#domain/api/catalogue';
import { USERS, type Preferences } from '#domain/model/user';
import { chatSenders } from '../chat/senders';
import { changeDocument } from '../data/documents';
import { faxSenders } from '../fax/senders';
import { myPhoneSenders } from '../myPhone/senders';
import { perform } from '../server';
import type { Sender } from './sender';

export type OperationRequest = {
  [Name in OperationName]: { name: Name; input: InputOf<Name> };
}[OperationName];

function sendOperation({ name, input }: OperationRequest): Promise<unknown> {
  return perform(name, input);
}

function sendPreferences(payload: {
  userId: string;
  changes: Partial<Preferences>;
}): Promise<void> {
  const fields = Object.entries(payload.changes).map(([name, value]) => [
    `preferences.${name}`,
    value,
  ]);
  return changeDocument(USERS, payload.userId, Object.fromEntries(fields));
}

function sendDisplayName({
  userId,
  displayName,
}: {
  userId: string;
  displayName: string;
}): Promise<void> {
  return changeDocument(USERS, userId, { displayName });
}

/** The names are stored on devices with the items, so they never change. */
export const senders = {
  operation: sendOperation,
  preferences: sendPreferences,
  displayName: sendDisplayName,
  ...chatSenders,
  ...faxSenders,
  ...myPhoneSenders,
} satisfies Record<string, Sender>;
