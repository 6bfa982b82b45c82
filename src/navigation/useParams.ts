// ─── Navigation: a screen's own parameters ───────────────────────────────────

import { useRoute } from '@react-navigation/native';

import type { StackParams } from './route';

export function useParams<Name extends keyof StackParams>(): NonNullable<StackParams[Name]> {
  return (useRoute().params ?? {}) as NonNullable<StackParams[Name]>;
}
