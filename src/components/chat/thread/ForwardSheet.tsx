// ─── Component: choosing where to forward a message ──────────────────────────

import { useState, type ReactNode } from 'react';

import type { Envelope } from '../../../services/chat/chat';
import { countText } from '../../../utils/countText';
import { Button } from '../../ui/Button';
import { Gutters } from '../../ui/Gutters';
import { Sheet } from '../../ui/Sheet';
import { ChatPicker } from '../ChatPicker';

interface ForwardSheetProps {
  onForward(destinations: Envelope[]): void;
  onClose(): void;
}

export function ForwardSheet({ onForward, onClose }: ForwardSheetProps): ReactNode {
  const [ticked, setTicked] = useState<Envelope[]>([]);
  const isTicked = (id: string): boolean => ticked.some(({ place }) => place.conversationId === id);

  function toggle(destination: Envelope): void {
    const id = destination.place.conversationId;
    const others = ticked.filter(({ place }) => place.conversationId !== id);
    setTicked(isTicked(id) ? others : [...others, destination]);
  }

  return (
    <Sheet open tall title="Forward to" onClose={onClose}>
      <ChatPicker isTicked={isTicked} onPick={toggle} />
      {ticked.length > 0 && (
        <Gutters below>
          <Button
            label={`Forward to ${countText(ticked.length, 'chat')}`}
            onPress={() => onForward(ticked)}
          />
        </Gutters>
      )}
    </Sheet>
  );
}
