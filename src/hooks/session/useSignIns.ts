// ─── Hook: the user's sign-ins, and which of them is this device's ───────────

import { useQuery } from '@tanstack/react-query';

import type { SignIn } from '#domain/model/signIn';
import { signInsByLastSeen } from '#domain/queries/account';
import { useAccount } from '../../context/AccountContext';
import { ownSignInId } from '../../services/session/ownSignIn';
import { useLiveList, type LiveRows } from '../data/useLiveList';

export function useSignIns(): LiveRows<SignIn> {
  return useLiveList(signInsByLastSeen(useAccount().user.id));
}

export function useOwnSignInId(): string | null | undefined {
  return useQuery({ queryKey: ['ownSignInId'], queryFn: ownSignInId, networkMode: 'always' }).data;
}
