// ─── Component: the Texts segment of Messages ────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TextThread } from '#domain/model/text';
import { useAccount } from '../../context/AccountContext';
import { useDraft } from '../../hooks/chat/useDraft';
import { useCorrespondent } from '../../hooks/texts/useCorrespondent';
import { lineLabel, useTextLines } from '../../hooks/texts/useTextLines';
import { useTextThreads } from '../../hooks/texts/useTexts';
import { unsentOf } from '../../services/data/unsent';
import { draftIdFor } from '../../services/texts/textActions';
import { InboxRow, type InboxPreview } from '../chat/InboxRow';
import { LiveList } from '../list/LiveList';
import type { BlankProps } from '../ui/Blank';
import { Monogram } from '../ui/Monogram';
import { NO_LINE } from './noLine';
import { STATUS_LOOKS } from './statusLooks';

function previewOf(thread: TextThread, drafted: string, userId: string): InboxPreview {
  const { direction, body, sender, status } = thread.last;
  const flag = unsentOf(thread, 'last')?.failure ? 'Not sent' : STATUS_LOOKS[status].flag;
  if (flag) return { flag, gist: body };
  if (drafted && !thread.isUnread) return { flag: 'Draft', gist: drafted };
  if (direction === 'in') return { gist: body };
  const author = sender?.id === userId ? 'You' : (sender?.name ?? 'Automatic');
  return { gist: `${author}: ${body}` };
}

function TextThreadRow({ thread }: { thread: TextThread }): ReactNode {
  const { outsideNumber: number, businessE164: from } = thread;
  const navigation = useNavigation();
  const userId = useAccount().user.id;
  const { name, isKnown } = useCorrespondent(number);
  const drafted = useDraft(draftIdFor(number))?.text.trim() ?? '';
  const lines = useTextLines().rows;
  const line = lines.length > 1 ? lines.find(({ id }) => id === from) : undefined;

  return (
    <InboxRow
      {...previewOf(thread, drafted, userId)}
      title={name}
      avatar={<Monogram name={name} icon={isKnown ? undefined : 'person'} />}
      footnote={line && lineLabel(line)}
      activeAt={thread.activeAt}
      unreadCount={thread.receivedCount - thread.readCount}
      opens={number}
      onPress={() => navigation.navigate('TextThread', { number, from })}
    />
  );
}

export function TextThreadList(): ReactNode {
  const navigation = useNavigation();
  const hasLine = useTextLines().rows.length > 0;
  const noTexts: BlankProps = {
    icon: 'chatbox-outline',
    title: 'No texts yet',
    hint: 'Texts to the business numbers that you answer show here.',
    action: { label: 'Write a text', run: () => navigation.navigate('NewText') },
  };
  return (
    <LiveList
      list={useTextThreads()}
      renderRow={(thread) => <TextThreadRow thread={thread} />}
      empty={hasLine ? noTexts : NO_LINE}
    />
  );
}
