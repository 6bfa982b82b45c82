// ─── Component: one text, with who sent it and how far it has got ────────────

import type { ReactNode } from 'react';

import type { TextMessage } from '#domain/model/text';
import { mayRetry } from '#domain/texts/thread';
import { useAccount } from '../../context/AccountContext';
import { unsentOf } from '../../services/data/unsent';
import { retryText, takeBackText } from '../../services/texts/textActions';
import { showFailure } from '../../stores/toastStore';
import { clockText } from '../../utils/timeText';
import { RetryButton, RetryPrompt } from '../chat/RetryButton';
import { Bubble } from '../chat/thread/Bubble';
import { Stamp } from '../chat/thread/MessageStamp';
import { Button } from '../ui/Button';
import { Words } from '../ui/Words';
import { STATUS_LOOKS } from './statusLooks';

function Progress({ text }: { text: TextMessage }): ReactNode {
  const unsent = unsentOf(text, 'body');
  if (unsent?.failure) {
    return (
      <>
        <RetryButton unsent={unsent} />
        <Button
          look="link"
          label="Edit"
          onPress={() => takeBackText(text, unsent).catch(showFailure)}
        />
      </>
    );
  }
  const { words, stage } = STATUS_LOOKS[text.status];
  if (mayRetry(text)) {
    return (
      <RetryPrompt headline={words} reason={text.failure ?? ''} onRetry={() => retryText(text)} />
    );
  }
  return <Stamp own words={`${clockText(text.at)} · ${words}`} stage={stage} />;
}

export function TextBubble({ text }: { text: TextMessage }): ReactNode {
  const userId = useAccount().user.id;
  const { direction, sender, body, at } = text;

  if (direction === 'in') {
    return (
      <Bubble own={false}>
        <Words tone="onFill" selectable>
          {body}
        </Words>
        <Stamp own={false} words={clockText(at)} />
      </Bubble>
    );
  }
  return (
    <Bubble own>
      {sender?.id !== userId && (
        <Words kind="label" tone="accent">
          {sender?.name ?? 'Automatic, after a missed call'}
        </Words>
      )}
      <Words selectable>{body}</Words>
      <Progress text={text} />
    </Bubble>
  );
}
