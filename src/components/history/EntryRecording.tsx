// ─── History: the player under a call that was recorded ──────────────────────

import type { ReactNode } from 'react';

import type { HistoryEntry } from '#domain/history/entries';
import { eventsOfType } from '#domain/model/callEvent';
import { CallRecordingCard } from '../recording/CallRecordingCard';

export function EntryRecording({ entry }: { entry: HistoryEntry }): ReactNode {
  if (entry.kind !== 'call' && entry.kind !== 'record') return null;
  const [recorded] = eventsOfType(entry.row.events ?? [], 'recordingStarted');
  return recorded && <CallRecordingCard key={recorded.callId} callId={recorded.callId} />;
}
