// ─── Page: the bar that tells all staff that the company has closed ──────────

import type { ReactNode } from 'react';

import { useClosure } from '../../hooks/hours/useClosure';
import { untilText } from '../../utils/timeText';
import { StatusStrip } from './StatusStrip';

export function ClosureBar(): ReactNode {
  const closure = useClosure();
  return closure && <StatusStrip icon="moon" text={`We’re closed ${untilText(closure.until)}`} />;
}
