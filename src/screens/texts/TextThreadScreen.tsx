// ─── Screen: the texts between one business number and one outside number ────

import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';

import type { TextThread } from '#domain/model/text';
import { displayNumber } from '#domain/phoneDisplay';
import { MissingPage } from '../../components/page/MissingPage';
import { Page } from '../../components/page/Page';
import { NO_LINE } from '../../components/texts/noLine';
import { TextComposer } from '../../components/texts/TextComposer';
import { ThreadActions } from '../../components/texts/ThreadActions';
import { ThreadTexts } from '../../components/texts/ThreadTexts';
import type { BlankProps } from '../../components/ui/Blank';
import { useAccount } from '../../context/AccountContext';
import { useIsInSight } from '../../hooks/overlays/useIsInSight';
import { useCorrespondent } from '../../hooks/texts/useCorrespondent';
import { useTextLines } from '../../hooks/texts/useTextLines';
import { useThreadsWith } from '../../hooks/texts/useTexts';
import type { StackParams } from '../../navigation/route';
import { useParams } from '../../navigation/useParams';
import { markTextsRead } from '../../services/texts/textActions';
import { useIsConnected } from '../../stores/networkStore';
import { showFailure } from '../../stores/toastStore';

const NOT_YOUR_LINE: BlankProps = {
  icon: 'lock-closed-outline',
  title: 'You don’t answer this number',
  hint: 'Only those who do can see its texts. An admin can add you.',
};

function useMarkTextsRead(thread: TextThread | undefined): void {
  const isInSight = useIsInSight();
  const { businessE164, outsideNumber, receivedCount = 0, isUnread } = thread ?? {};
  const tried = useRef('');

  useEffect(() => {
    // A mark that the server refuses leaves the thread unread, and must not be sent for ever.
    const mark = `${businessE164} ${receivedCount}`;
    if (!isInSight || !isUnread || !businessE164 || !outsideNumber || tried.current === mark)
      return;
    tried.current = mark;
    markTextsRead({ businessE164, outsideNumber }, receivedCount).catch(showFailure);
  }, [isInSight, isUnread, businessE164, outsideNumber, receivedCount]);
}

/** The line of their latest thread, else the user's caller ID. Undefined until that is known. */
function useLikelyLineId(number: string): string | undefined {
  const { callerId } = useAccount().user.preferences;
  const lines = useTextLines().rows;
  const threads = useThreadsWith(number);
  if (useIsConnected() && threads.loading) return undefined;
  return threads.rows[0]?.businessE164 ?? (lines.find(({ id }) => id === callerId) ?? lines[0])?.id;
}

export function TextThreadScreen(): ReactNode {
  const { number, from } = useParams<'TextThread'>();
  const navigation = useNavigation<NavigationProp<StackParams, 'TextThread'>>();
  const { country } = useAccount().company;
  const { name } = useCorrespondent(number);
  const lines = useTextLines();
  const likelyId = useLikelyLineId(number);
  const line = lines.rows.find(({ id }) => id === from);
  useMarkTextsRead(useThreadsWith(number).rows.find(({ businessE164 }) => businessE164 === from));

  // Fixed once, so that a text to another of the user's numbers cannot move them mid-sentence.
  useEffect(() => {
    if (!from && likelyId) navigation.setParams({ from: likelyId });
  }, [from, likelyId, navigation]);

  if (!line) {
    const loading = lines.loading || (!from && lines.rows.length > 0);
    return (
      <MissingPage
        title={name}
        status={{ ...lines, loading }}
        empty={from ? NOT_YOUR_LINE : NO_LINE}
      />
    );
  }
  const ends = { businessE164: line.id, outsideNumber: number };
  return (
    <Page
      crowded
      title={name}
      subtitle={`On ${line.label || displayNumber(line.id, country)}`}
      actions={
        <ThreadActions {...ends} onChangeLine={(id) => navigation.setParams({ from: id })} />
      }
      footer={<TextComposer {...ends} />}
    >
      <ThreadTexts key={line.id} {...ends} />
    </Page>
  );
}
