// ─── Session: why this device was signed out ─────────────────────────────────

import type { ReactNode } from 'react';

import { useSessionStore, type SignOutReason } from '../../stores/sessionStore';
import { Notice } from '../ui/Notice';

const EXPLANATIONS: Record<SignOutReason, string> = {
  password: 'You were signed out because your password was changed.',
  admin: 'An admin signed you out on all your devices.',
  otherDevice: 'This device was signed out from another of yours.',
  removed: 'That account isn’t part of a company, or has been removed from it. Ask your admin.',
  revoked:
    'You were signed out. Your password may have changed, or an admin may have ended your access.',
};

export function SignOutNotice(): ReactNode {
  const reason = useSessionStore((state) => state.signOutReason);
  return reason && <Notice tone="warning" text={EXPLANATIONS[reason]} />;
}
