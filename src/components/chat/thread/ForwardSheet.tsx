// ─── Component: choosing where to forward a message ──────────────────────────

import { useState, type ReactNode } from 'react';

import { directChatId } from '#domain/chat/conversations';
import { matchesSearch } from '#domain/search';
import { useChat } from '../../../context/ChatContext';
import { useConversations } from '../../../hooks/chat/useConversations';
import { envelopeFor, type Envelope } from '../../../services/chat/chat';
import { toColleague } from '../../../services/chat/forwarding';
import { countText } from '../../../utils/countText';
import { DirectoryPicker } from '../../directory/DirectorySheet';
import { LiveList } from '../../list/LiveList';
import { SearchBox } from '../../list/SearchBox';
import { Button } from '../../ui/Button';
import { Gutters } from '../../ui/Gutters';
import { OptionRow } from '../../ui/OptionRow';
import { Segments } from '../../ui/Segments';
import { Sheet } from '../../ui/Sheet';
import { ConversationAvatar } from '../ConversationAvatar';

interface Choice {
  isTicked(conversationId: string): boolean;
  onToggle(destination: Envelope): void;
}

interface ForwardSheetProps {
  onForward(destinations: Envelope[]): void;
  onClose(): void;
}

const LISTS = [
  { value: 'chats', label: 'Chats' },
  { value: 'colleagues', label: 'Colleagues' },
];

function Chats({ isTicked, onToggle }: Choice): ReactNode {
  const chat = useChat();
  const conversations = useConversations();
  const [search, setSearch] = useState('');
  const rows = conversations.rows
    .filter(({ kind, memberIds }) => kind === 'team' || memberIds.length > 1)
    .map((conversation) => ({
      ...conversation,
      destination: envelopeFor(chat.userId, conversation),
    }))
    .filter(({ destination }) => matchesSearch(destination.title, search));

  return (
    <>
      <Gutters>
        <SearchBox label="Search your chats" value={search} onChange={setSearch} />
      </Gutters>
      <LiveList
        list={{ ...conversations, rows }}
        renderRow={({ id, kind, destination }) => (
          <OptionRow
            role="checkbox"
            title={destination.title}
            leading={<ConversationAvatar kind={kind} title={destination.title} size={40} />}
            chosen={isTicked(id)}
            onPress={() => onToggle(destination)}
          />
        )}
        empty={{
          icon: 'chatbubbles-outline',
          title: 'No chat found',
          hint: 'Try another name, or look under Colleagues.',
        }}
      />
    </>
  );
}

function Colleagues({ isTicked, onToggle }: Choice): ReactNode {
  const chat = useChat();
  return (
    <DirectoryPicker
      isOffered={({ userId }) => userId !== null && userId !== chat.userId}
      isTicked={({ userId }) => userId !== null && isTicked(directChatId(chat.userId, userId))}
      onPick={({ userId, name }) => userId && onToggle(toColleague(chat, userId, name))}
    />
  );
}

export function ForwardSheet({ onForward, onClose }: ForwardSheetProps): ReactNode {
  const [list, setList] = useState('chats');
  const [ticked, setTicked] = useState<Envelope[]>([]);
  const isTicked = (id: string): boolean => ticked.some(({ place }) => place.conversationId === id);

  function toggle(destination: Envelope): void {
    const id = destination.place.conversationId;
    const others = ticked.filter(({ place }) => place.conversationId !== id);
    setTicked(isTicked(id) ? others : [...others, destination]);
  }

  const Choices = list === 'chats' ? Chats : Colleagues;
  return (
    <Sheet open tall title="Forward to" onClose={onClose}>
      <Gutters>
        <Segments<string> label="Choose from" segments={LISTS} value={list} onChange={setList} />
      </Gutters>
      <Choices isTicked={isTicked} onToggle={toggle} />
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
