// ─── Hook: the voicemail boxes that the user belongs to, their own first ─────

import { useMemo } from 'react';

import type { VoicemailBox } from '#domain/model/voicemail';
import { boxesOfExtension } from '#domain/queries/voicemail';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';

const MOST_BOXES = 100;

function ownFirst(a: VoicemailBox, b: VoicemailBox): number {
  return Number(a.kind === 'shared') - Number(b.kind === 'shared') || a.name.localeCompare(b.name);
}

export function boxLabel({ kind, name }: VoicemailBox): string {
  return kind === 'personal' ? 'Personal' : name;
}

export function useMyBoxes(): LiveRows<VoicemailBox> {
  const { company, extension } = useAccount();
  const boxes = useLiveList(extension && boxesOfExtension(company.id, extension.id), MOST_BOXES);
  return useMemo(() => ({ ...boxes, rows: [...boxes.rows].sort(ownFirst) }), [boxes]);
}
