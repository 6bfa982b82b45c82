// ─── Component: what someone outside a team sees of it ───────────────────────

import type { ReactNode } from 'react';

import { gistOf } from '#domain/chat/previews';
import { teamNamesOf } from '#domain/model/chat';
import { useAccount } from '../../context/AccountContext';
import { useDraft } from '../../hooks/chat/useDraft';
import { useQueuedIn } from '../../hooks/chat/useQueuedIn';
import { useAction } from '../../hooks/data/useAction';
import { useLiveDocument } from '../../hooks/data/useLiveDocument';
import {
  confirmAndDiscard,
  contentOf,
  WRITTEN_KINDS,
  type Unsent,
} from '../../services/chat/unsent';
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

function UnsentCard({ item }: { item: Unsent }): ReactNode {
  const content = contentOf(item);
  const discard = useAction(confirmAndDiscard);
  return (
    <Pane>
      <Words selectable>{content.text || gistOf(content)}</Words>
      <RetryButton item={item} />
      <Button look="caution" label="Discard" onPress={() => discard.run(item)} />
    </Pane>
  );
}

/** Whatever they wrote before they were removed stays within their reach. */
export function ClosedTeam({ teamId }: { teamId: string }): ReactNode {
  const team = useLiveDocument(teamNamesOf(useAccount().company.id), teamId).row;
  const unsent = useQueuedIn(teamId, ...WRITTEN_KINDS);
  const drafted = useDraft(teamId)?.text.trim() ?? '';

  return (
    <Page title={team?.name ?? 'Team'}>
      <Scroller>
        <Blank {...NOT_A_MEMBER} />
        {unsent.map((item) => (
          <UnsentCard key={item.id} item={item} />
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
