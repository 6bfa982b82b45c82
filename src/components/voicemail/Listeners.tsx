// ─── Component: who has listened to a shared message ─────────────────────────

import type { ReactNode } from 'react';

import type { Voicemail } from '#domain/model/voicemail';
import { Fact } from '../ui/Fact';

export function listenerNames({ listeners = [] }: Voicemail): string {
  return listeners.map(({ name }) => name).join(', ');
}

export function Listeners({ voicemail }: { voicemail: Voicemail }): ReactNode {
  const names = listenerNames(voicemail);
  return names !== '' && <Fact name="Heard by" value={names} />;
}
