// ─── Ringing back: says who returned a missed call or a message ──────────────

import type { ReactNode } from 'react';

import type { Returned } from '#domain/model/callRecord';
import { Words } from '../ui/Words';
import { returnedText } from './ringBackText';

interface ReturnedNoteProps {
  returned: Returned | null | undefined;
  centred?: boolean;
}

export function ReturnedNote({ returned, centred }: ReturnedNoteProps): ReactNode {
  if (!returned) return null;
  return (
    <Words kind="hint" tone="success" centred={centred}>
      {returnedText(returned)}
    </Words>
  );
}
