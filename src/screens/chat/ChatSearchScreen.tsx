// ─── Screen: search all of one's conversations, or one of them ───────────────

import { useMemo, useState, type ReactNode } from 'react';

import { conversationTitle } from '#domain/chat/conversations';
import { MAX_SEARCHED_CONVERSATIONS } from '#domain/model/chat';
import { SearchResults } from '../../components/chat/search/SearchResults';
import { Pending } from '../../components/list/Pending';
import { SearchBox } from '../../components/list/SearchBox';
import { Page } from '../../components/page/Page';
import { useAccount } from '../../context/AccountContext';
import { useConversations } from '../../hooks/chat/useConversations';
import { useMoreWhile } from '../../hooks/data/useMoreWhile';
import { useParams } from '../../navigation/useParams';

export function ChatSearchScreen(): ReactNode {
  const onlyId = useParams<'ChatSearch'>().conversationId;
  const { user } = useAccount();
  const [words, setWords] = useState('');
  const own = useConversations(onlyId ? [onlyId] : []);
  useMoreWhile(own, !onlyId && own.rows.length < MAX_SEARCHED_CONVERSATIONS);

  const searched = useMemo(
    () =>
      own.rows.filter(({ id }) => !onlyId || id === onlyId).slice(0, MAX_SEARCHED_CONVERSATIONS),
    [own.rows, onlyId],
  );

  function scope(): string | undefined {
    if (onlyId) return searched[0] && conversationTitle(searched[0], user.id);
    return searched.length < MAX_SEARCHED_CONVERSATIONS
      ? 'All your chats'
      : `Your ${MAX_SEARCHED_CONVERSATIONS} latest chats`;
  }

  return (
    <Page
      title="Search"
      subtitle={scope()}
      controls={<SearchBox autoFocus label="Search messages" value={words} onChange={setWords} />}
    >
      {searched.length > 0 ? (
        <SearchResults words={words.trim()} conversations={searched} />
      ) : (
        <Pending
          status={own}
          empty={{ icon: 'search', title: 'Nothing to search yet', hint: 'Send a message first.' }}
        />
      )}
    </Page>
  );
}
