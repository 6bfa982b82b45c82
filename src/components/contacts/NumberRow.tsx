// ─── Component: one of a contact's numbers, which a tap calls ────────────────

import type { ReactNode } from 'react';

import { placeCall } from '../../services/calling/placeCall';
import { Glyph } from '../ui/Glyph';
import { Row } from '../ui/Row';

interface NumberRowProps {
  number: string;
  label: string;
  onCalled?(): void;
}

export function NumberRow({ number, label, onCalled }: NumberRowProps): ReactNode {
  function call(): void {
    onCalled?.();
    void placeCall(number);
  }

  return (
    <Row
      title={number}
      detail={label}
      aria-label={`Call ${number}, ${label}`}
      trailing={<Glyph name="call-outline" />}
      onPress={call}
    />
  );
}
