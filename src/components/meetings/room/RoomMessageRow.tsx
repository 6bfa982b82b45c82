// ─── Meeting room: one message ──────────────────────────────────────────────

import { Fragment, type ReactNode } from 'react';
import { Linking, StyleSheet, Text } from 'react-native';

import { linksIn } from '#domain/chat/links';
import { deliverMessage } from '../../../services/meetings/messages';
import type { Visit } from '../../../stores/meetingStore';
import type { ShownMessage } from '../../../stores/roomMessageStore';
import { showFailure } from '../../../stores/toastStore';
import { clockText } from '../../../utils/timeText';
import { RetryPrompt } from '../../chat/RetryButton';
import { Bubble } from '../../chat/thread/Bubble';
import { Stamp } from '../../chat/thread/MessageStamp';
import { Words } from '../../ui/Words';
import { markedName } from './faces';

function LinkedText({ text }: { text: string }): ReactNode {
  const links = linksIn(text);
  return (
    <>
      {links.map(({ start, end, href }, place) => (
        <Fragment key={start}>
          {text.slice(links[place - 1]?.end, start)}
          <Text
            role="link"
            onPress={() => Linking.openURL(href).catch(showFailure)}
            style={styles.link}
          >
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.end)}
    </>
  );
}

export function RoomMessageRow({
  visit,
  message,
}: {
  visit: Visit;
  message: ShownMessage;
}): ReactNode {
  const { authorId, authorName, isGuest, text, sentAt, state } = message;
  const own = authorId === visit.userId;

  return (
    <Bubble own={own}>
      {!own && (
        <Words kind="label" tone="onFill">
          {markedName({ name: authorName, isGuest })}
        </Words>
      )}
      <Words selectable tone={own ? 'ink' : 'onFill'}>
        <LinkedText text={text} />
      </Words>
      {state === 'failed' ? (
        <RetryPrompt
          headline="Not sent"
          reason="Nobody has received it."
          onRetry={() => deliverMessage(visit, message)}
        />
      ) : (
        <Stamp
          own={own}
          words={clockText(sentAt)}
          stage={state === 'sending' ? 'Sending' : 'Sent'}
        />
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
