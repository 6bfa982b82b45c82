// ─── Hook: a colleague's presence, kept true as their status ends ────────────

import { presenceOf, type Presence } from '#domain/contacts/presence';
import type { Extension } from '#domain/model/extension';
import { turningPointsOf } from '#domain/status';
import { useNowAcross } from '../data/useNowAcross';

export function usePresence(extension: Extension | null | undefined): Presence | undefined {
  const now = useNowAcross(...turningPointsOf(extension));
  return extension ? presenceOf(extension, now) : undefined;
}
