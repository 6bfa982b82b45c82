// ─── Component: the message box of a text thread, which counts parts ─────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ThreadEnds } from '#domain/model/text';
import { asParagraphs } from '#domain/pasted';
import { STOPPED_NOTICE } from '#domain/texts/consent';
import { MAX_TEXT_PARTS, sizeOfText, type TextSize } from '#domain/texts/parts';
import { takesReplies } from '#domain/texts/thread';
import { useDraft } from '../../hooks/chat/useDraft';
import { useHasStoppedTexts } from '../../hooks/texts/useTexts';
import { draftIn, typeIntoDraft } from '../../services/chat/drafts';
import { draftIdFor, sendText } from '../../services/texts/textActions';
import { showFailure } from '../../stores/toastStore';
import { countText } from '../../utils/countText';
import { MessageBox } from '../chat/composer/MessageBox';
import { Notice } from '../ui/Notice';
import { RoundButton } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

function PartCount({ parts, charactersLeft }: TextSize): ReactNode {
  if (parts > MAX_TEXT_PARTS) {
    return (
      <Notice
        tone="danger"
        text={`A text can have ${MAX_TEXT_PARTS} parts. This one has ${parts}.`}
      />
    );
  }
  return (
    <Words kind="caption" tone="quiet">
      {`${countText(parts, 'part')} · ${countText(charactersLeft, 'character')} left`}
    </Words>
  );
}

export function TextComposer(ends: ThreadEnds): ReactNode {
  const draftId = draftIdFor(ends.outsideNumber);
  const draft = useDraft(draftId);
  const isStopped = useHasStoppedTexts(ends.outsideNumber);

  if (!takesReplies(ends.outsideNumber)) return <Notice text="This sender can’t be replied to." />;
  if (isStopped) return <Notice icon="hand-left" text={STOPPED_NOTICE} />;
  if (!draft) return null;

  const body = asParagraphs(draft.text);
  const size = sizeOfText(body);
  const canSend = body !== '' && size.parts <= MAX_TEXT_PARTS;

  function send(): void {
    // The first of two quick taps has emptied the draft before this is drawn again.
    if (canSend && draftIn(draftId).text) sendText(ends, body).catch(showFailure);
  }

  return (
    <Stack gap="sm">
      {body !== '' && <PartCount {...size} />}
      <Stack across gap="sm" style={styles.line}>
        <MessageBox
          label="Text"
          value={draft.text}
          onChange={(text) => typeIntoDraft(draftId, text)}
          onSend={send}
        />
        <RoundButton fill="brand" icon="arrow-up" label="Send" disabled={!canSend} onPress={send} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-end' } });
