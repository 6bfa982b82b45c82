// ─── Hook: an extension's answering rules, with unsent changes ───────────────

import { useMemo } from 'react';

import type { AnsweringRule } from '#domain/model/answeringRule';
import { rulesOfExtension } from '#domain/queries/calls';
import { applyRuleChange } from '#domain/ruleEditing';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';
import { useQueued } from '../data/useQueued';

export function useAnsweringRules(extensionId: string): LiveRows<AnsweringRule> {
  const list = useLiveList(rulesOfExtension(useAccount().company.id, extensionId));
  const queued = useQueued('answeringRules');
  return useMemo(() => {
    const changes = queued
      .map(({ payload }) => payload)
      .filter((change) => change.extensionId === extensionId);
    return { ...list, rows: changes.reduce(applyRuleChange, list.rows) };
  }, [list, queued, extensionId]);
}
