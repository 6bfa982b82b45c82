// ─── Hook: the signed-in user with their company and extension ───────────────

import { useMemo } from 'react';

import { COMPANIES } from '#domain/model/company';
import { extensionsOf } from '#domain/model/extension';
import { USERS } from '#domain/model/user';
import type { Account } from '../../stores/sessionStore';
import { useLiveDocument } from '../data/useLiveDocument';
import type { LiveStatus } from '../data/useLiveSource';

interface LiveAccount extends LiveStatus {
  account: Account | null;
  /** The user's own documents are gone, or may no longer be read. */
  isShutOut: boolean;
}

export function useLiveAccount(userId: string): LiveAccount {
  const liveUser = useLiveDocument(USERS, userId);
  const user = liveUser.row;
  const liveCompany = useLiveDocument(COMPANIES, user?.companyId);
  const company = liveCompany.row;
  const liveExtension = useLiveDocument(user && extensionsOf(user.companyId), user?.extensionId);
  const extension = liveExtension.row;

  const account = useMemo(
    () => user && company && { user, company, extension },
    [user, company, extension],
  );
  const { loading, failure, retry } =
    [liveUser, liveCompany].find(({ row }) => !row) ?? liveExtension;
  // Firestore can refuse the extension without ever saying that the user has been deleted.
  const isShutOut = failure ? failure.code === 'permission-denied' : !account && !loading;
  return { account, isShutOut, loading, failure, retry };
}
