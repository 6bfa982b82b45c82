// ─── Hook: the business numbers that the user can text from ──────────────────

import { useMemo } from 'react';

import type { TextLine } from '#domain/model/text';
import { textLinesOfExtension } from '#domain/queries/texts';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';

const MOST_LINES = 100;

function ownFirst(a: TextLine, b: TextLine): number {
  return Number(a.isShared) - Number(b.isShared);
}

export function lineLabel({ label, isShared }: TextLine): string {
  return label || (isShared ? 'Company number' : 'Your direct line');
}

export function useTextLines(): LiveRows<TextLine> {
  const { company, extension } = useAccount();
  const query =
    company.texting && extension ? textLinesOfExtension(company.id, extension.id) : null;
  const lines = useLiveList(query, MOST_LINES);
  return useMemo(() => ({ ...lines, rows: [...lines.rows].sort(ownFirst) }), [lines]);
}
