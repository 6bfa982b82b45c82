// ─── Status: who covers for a colleague who is away ──────────────────────────

import type { ReactNode } from 'react';

import type { Extension } from '#domain/model/extension';
import { Notice } from '../ui/Notice';

export function CoverNotice({ cover }: { cover: Extension }): ReactNode {
  return <Notice icon="people" text={`${cover.name} (Ext. ${cover.number}) is covering.`} />;
}
