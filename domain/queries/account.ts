// ─── Queries: accounts ───────────────────────────────────────────────────────

import type { Query } from '../collection';
import { USERS, type User } from '../model/user';

export function usersWithEmail(email: string): Query<User> {
  return { from: USERS, where: [['email', '==', email]] };
}
