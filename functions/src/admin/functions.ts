// ─── Functions: admin triggers ───────────────────────────────────────────────

import { onDocumentDeleted, onDocumentUpdated } from 'firebase-functions/firestore';

import type { User } from '#domain/model/user';
import { rowOf } from '../core/database';
import { spreadName } from './names';
import { cutOff } from './removal';

const ANY_USER = { document: 'users/{userId}', retry: true } as const;

export const followRename = onDocumentUpdated(ANY_USER, async ({ data, params }) => {
  if (data?.before.get('displayName') === data?.after.get('displayName')) return;
  await spreadName(params.userId, data?.before.get('displayName'));
});

export const finishRemoval = onDocumentDeleted(ANY_USER, async ({ data }) => {
  if (data) await cutOff(rowOf<User>(data));
});
