// ─── Component: choosing a chat, or a colleague to start one with ────────────

import { useState, type ReactElement, type ReactNode } from 'react';

import { directChatId } from '#domain/chat/conversations';
import { matchesSearch } from '#domain/search';
import { useAccount } from '../../context/AccountContext';
import { useConversations } from '../../hooks/chat/useConversations';
import { envelopeFor, type Envelope } from '../../services/chat/chat';
import { toColleague } from '../../services/chat/forwarding';
import { DirectoryPicker } from '../directory/DirectorySheet';
import { LiveList } from '../list/LiveList';
import { SearchBox } from '../list/SearchBox';
import { Gutters } from '../ui/Gutters';
import { LinkRow } from '../ui/LinkRow';
import { OptionRow } from '../ui/OptionRow';
import { Segments } from '../ui/Segments';
import { ConversationAvatar } from './ConversationAvatar';

interface ChatPickerProps {
  /** Given where several can be chosen. */
  isTicked?: (conversationId: string) => boolean;
  onPick(destination: Envelope): void;
}

const LISTS = [
  { value: 'chats', label: 'Chats' },
  { value: 'colleagues', label: 'Colleagues' },
];

function Chats({ isTicked, onPick }: ChatPickerProps): ReactNode {
  const { user } = useAccount();
  const conversations = useConversations();
  const [search, setSearch] = useState('');
  const rows = conversations.rows
    .filter(({ kind, memberIds }) => kind === 'team' || memberIds.length > 1)
    .map((conversation) => ({ ...conversation, destination: envelopeFor(user.id, conversation) }))
    .filter(({ destination }) => matchesSearch(destination.title, search));

  function renderRow({ id, kind, destination }: (typeof rows)[number]): ReactElement {
    const row = {
      title: destination.title,
      leading: <ConversationAvatar kind={kind} title={destination.title} size={40} />,
      onPress: () => onPick(destination),
    };
    return isTicked ? (
      <OptionRow {...row} role="checkbox" chosen={isTicked(id)} />
    ) : (
      <LinkRow {...row} />
    );
  }

  return (
    <>
      <Gutters>
        <SearchBox label="Search your chats" value={search} onChange={setSearch} />
      </Gutters>
      <LiveList
        list={{ ...conversations, rows }}
        renderRow={renderRow}
        empty={{
          icon: 'chatbubbles-outline',
          title: 'No chat found',
          hint: 'Try another name, or look under Colleagues.',
        }}
      />
    </>
  );
}

function Colleagues({ isTicked, onPick }: ChatPickerProps): ReactNode {
  const { user } = useAccount();
  return (
    <DirectoryPicker
      isOffered={({ userId }) => userId !== null && userId !== user.id}
      isTicked={
        isTicked && (({ userId }) => userId !== null && isTicked(directChatId(user.id, userId)))
      }
      onPick={({ userId, name }) => userId && onPick(toColleague(user, userId, name))}
    />
  );
}

export function ChatPicker(picker: ChatPickerProps): ReactNode {
  const [list, setList] = useState('chats');
  const Choices = list === 'chats' ? Chats : Colleagues;
  return (
    <>
      <Gutters>
        <Segments<string> label="Choose from" segments={LISTS} value={list} onChange={setList} />
      </Gutters>
      <Choices {...picker} />
    </>
  );
}
