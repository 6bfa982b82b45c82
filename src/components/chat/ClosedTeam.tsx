// ─── Component: what someone outside a team sees of it ───────────────────────

import type { ReactNode } from 'react';

import { gistOf } from '#domain/chat/previews';
import {
  messagesOf,
  tasksOf,
  teamNamesOf,
  type ConversationPlace,
  type Message,
} from '#domain/model/chat';
import { useAccount } from '../../context/AccountContext';
import { useDraft } from '../../hooks/chat/useDraft';
import { useAction } from '../../hooks/data/useAction';
import { useLiveDocument } from '../../hooks/data/useLiveDocument';
import { useUnsentFields } from '../../hooks/data/useUnsentFields';
import type { WithLocalFiles } from '../../services/chat/thread';
import { confirmAndDiscard } from '../../services/chat/unsent';
import type { Unsent } from '../../services/data/unsent';
import { Page } from '../page/Page';
import { Scroller } from '../page/Scroller';
import { Blank, type BlankProps } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Pane } from '../ui/Pane';
import { Section } from '../ui/Section';
import { Words } from '../ui/Words';
import { RetryButton } from './RetryButton';

export const NOT_A_MEMBER: BlankProps = {
  icon: 'lock-closed-outline',
  title: 'You’re not in this team',
  hint: 'Only its members see its messages, tasks and files. Any of them can add you.',
};

interface Writing {
  text: string;
  unsent: Unsent;
}

function useUnsentWriting(place: ConversationPlace): Writing[] {
  const messages = useUnsentFields<Message & WithLocalFiles>(messagesOf(place)).map(
    ({ text = '', localFiles: files = [], unsent }) => ({
      text: text || gistOf({ text, files }),
      unsent,
    }),
  );
  const tasks = useUnsentFields(tasksOf(place)).map(({ title = '', unsent }) => ({
    text: title,
    unsent,
  }));
  return [...messages, ...tasks].filter(({ text, unsent }) => text !== '' || unsent.failure);
}

function UnsentCard({ text, unsent }: Writing): ReactNode {
  const discard = useAction(confirmAndDiscard);
  return (
    <Pane>
      <Words selectable>{text}</Words>
      <RetryButton unsent={unsent} />
      <Button look="caution" label="Discard" onPress={() => discard.run(unsent)} />
    </Pane>
  );
}

/** Whatever they wrote before they were removed stays within their reach. */
export function ClosedTeam({ teamId }: { teamId: string }): ReactNode {
  const companyId = useAccount().company.id;
  const team = useLiveDocument(teamNamesOf(companyId), teamId).row;
  const written = useUnsentWriting({ companyId, conversationId: teamId });
  const drafted = useDraft(teamId)?.text.trim() ?? '';

  return (
    <Page title={team?.name ?? 'Team'}>
      <Scroller>
        <Blank {...NOT_A_MEMBER} />
        {written.map((writing) => (
          <UnsentCard key={writing.unsent.itemId} {...writing} />
        ))}
        {drafted !== '' && (
          <Section title="Your draft">
            <Pane>
              <Words selectable>{drafted}</Words>
            </Pane>
          </Section>
        )}
      </Scroller>
    </Page>
  );
}
