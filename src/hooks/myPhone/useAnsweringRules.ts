// ─── Hook: an extension's answering rules ────────────────────────────────────

import type { AnsweringRule } from '#domain/model/answeringRule';
import { rulesOfExtension } from '#domain/queries/calls';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';

export function useAnsweringRules(extensionId: string | undefined): LiveRows<AnsweringRule> {
  const { company } = useAccount();
  return useLiveList(extensionId ? rulesOfExtension(company.id, extensionId) : null);
}
