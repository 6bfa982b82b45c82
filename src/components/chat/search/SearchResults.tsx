// ─── Component: what a search found, and what it could not look at ───────────

import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { FoundMessage } from '#domain/chat/messageIndex';
import type { Conversation } from '#domain/model/chat';
import { useMessageSearch, type MessageSearch } from '../../../hooks/chat/useMessageSearch';
import { useIsConnected } from '../../../stores/networkStore';
import { SPACE } from '../../../theme/metrics';
import { failureMessage } from '../../../utils/failure';
import { Blank, Waiting } from '../../ui/Blank';
import { Button } from '../../ui/Button';
import { Gutters } from '../../ui/Gutters';
import { Notice } from '../../ui/Notice';
import { FoundRow } from './FoundRow';

const DEVICE_ONLY = 'Searching only recent messages in chats that you’ve opened on this device.';

function Reach({ search: { stage, failure, retry } }: { search: MessageSearch }): ReactNode {
  const online = useIsConnected();
  if (online && stage !== 'failed') return null;
  return (
    <Gutters>
      {online ? (
        <Notice
          tone="warning"
          text={`${failureMessage(failure)} ${DEVICE_ONLY}`}
          action={{ label: 'Try again', run: retry }}
        />
      ) : (
        <Notice icon="cloud-offline-outline" text={`${DEVICE_ONLY} The rest need a connection.`} />
      )}
    </Gutters>
  );
}

function Ending({ search: { stage, found, searchEarlier } }: { search: MessageSearch }): ReactNode {
  if (stage === 'searching') return <Waiting />;
  if (stage === 'noWords') {
    return (
      <Blank
        icon="search"
        title="Find a message"
        hint="Type words from it, or the name of a file."
      />
    );
  }

  const earlier = searchEarlier && { label: 'Search earlier messages', run: searchEarlier };
  if (found.length > 0) {
    return (
      earlier && (
        <Gutters>
          <Button look="glass" label={earlier.label} onPress={earlier.run} />
        </Gutters>
      )
    );
  }
  const isWhole = stage === 'done' && !earlier;
  return (
    <Blank
      icon="search"
      title={isWhole ? 'No messages found' : 'Nothing found so far'}
      hint="Try fewer words, or only the start of one."
      action={earlier}
    />
  );
}

export function SearchResults({
  words,
  conversations,
}: {
  words: string;
  conversations: Conversation[];
}): ReactNode {
  const search = useMessageSearch(words, conversations);

  function renderItem({ item }: { item: FoundMessage }): ReactElement | null {
    const conversation = conversations.find(({ id }) => id === item.conversationId);
    if (!conversation) return null;
    return (
      <Gutters>
        <FoundRow message={item} conversation={conversation} search={words} />
      </Gutters>
    );
  }

  return (
    <FlashList
      data={search.found}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={<Reach search={search} />}
      ListFooterComponent={<Ending search={search} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACE.gutter } });
