// ─── Component: where a message is written ───────────────────────────────────

import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import {
  completeMention,
  mentionBeingTyped,
  type MentionOption,
  type TypedMention,
} from '#domain/chat/mentionTyping';
import { MAX_MESSAGE_LENGTH, MAX_SHARED_FILES } from '#domain/model/chat';
import { useChat } from '../../../context/ChatContext';
import { attachToDraft, changeDraft, draftIn, typeIntoDraft } from '../../../services/chat/drafts';
import { sendDraft } from '../../../services/chat/messaging';
import { announceTyping, stopTyping } from '../../../services/chat/typing';
import { discardFiles, type LocalFile } from '../../../services/media/localFiles';
import type { Draft } from '../../../stores/draftStore';
import { showFailure } from '../../../stores/toastStore';
import { countText } from '../../../utils/countText';
import { Notice } from '../../ui/Notice';
import { RoundButton } from '../../ui/RoundButton';
import { Stack } from '../../ui/Stack';
import { AttachMenu } from '../files/AttachMenu';
import { FileTray } from '../files/FileTray';
import { ComposerLine } from './ComposerLine';
import { MentionMenu } from './MentionMenu';
import { MentionNotice } from './MentionNotice';
import { MessageBox } from './MessageBox';
import { ReplyBar } from './ReplyBar';

/** Nothing is cut off: what is over a limit stays in the box until the user has trimmed it. */
function excessIn(text: string, files: LocalFile[]): string | null {
  const surplus = text.trim().length - MAX_MESSAGE_LENGTH;
  if (surplus > 0) {
    return `A message holds ${countText(MAX_MESSAGE_LENGTH, 'character')}. This one is ${surplus.toLocaleString()} over.`;
  }
  return files.length > MAX_SHARED_FILES ? `A message holds ${MAX_SHARED_FILES} files.` : null;
}

/** While `hidden` it stays mounted, so that a voice note being recorded is not lost. */
export function Composer({ draft, hidden }: { draft: Draft; hidden: boolean }): ReactNode {
  const chat = useChat();
  const { place, userId } = chat;
  const { conversationId } = place;
  const box = useRef<TextInput>(null);
  const [attaching, setAttaching] = useState(false);
  /** Counted from the end, which typing leaves unchanged. */
  const [afterCursor, setAfterCursor] = useState(0);

  const { edit, replyToId } = draft;
  const { text } = edit ?? draft;
  const files = edit ? [] : draft.files;
  const excess = excessIn(text, files);
  const canSend = !excess && (text.trim() !== '' || files.length > 0 || Boolean(edit?.hasFiles));
  const typed = mentionBeingTyped(text, text.length - afterCursor);

  useEffect(() => () => stopTyping({ place, userId }), [place, userId]);

  function type(next: string): void {
    typeIntoDraft(conversationId, next);
    if (next === '') stopTyping(chat);
    else if (!edit) announceTyping(chat);
  }

  function followCursor(cursor: number): void {
    const latest = draftIn(conversationId);
    setAfterCursor(Math.max(0, (latest.edit ?? latest).text.length - cursor));
  }

  function mention(at: TypedMention, option: MentionOption): void {
    changeDraft(conversationId, { picked: [option.mention, ...draft.picked] });
    type(completeMention(text, at, option));
    box.current?.focus();
  }

  function detach(file: LocalFile): void {
    changeDraft(conversationId, { files: files.filter((other) => other !== file) });
    void discardFiles([file]);
  }

  function send(): void {
    if (canSend) sendDraft(chat).catch(showFailure);
  }

  const aboveTheLine = (
    <>
      {typed && <MentionMenu typed={typed} onPick={(option) => mention(typed, option)} />}
      {edit && (
        <Notice
          icon="create-outline"
          text="Editing your message"
          action={{ label: 'Cancel', run: () => changeDraft(conversationId, { edit: null }) }}
        />
      )}
      <MentionNotice text={text} picked={draft.picked} />
      {excess !== null && <Notice tone="danger" text={excess} />}
      {!edit && replyToId !== undefined && <ReplyBar originalId={replyToId} />}
      <FileTray files={files} onRemove={detach} />
    </>
  );
  const sendButton = (edit !== null || text.trim() !== '' || files.length > 0) && (
    <RoundButton
      fill="brand"
      icon={edit ? 'checkmark' : 'arrow-up'}
      label={edit ? 'Save' : 'Send'}
      disabled={!canSend}
      onPress={send}
    />
  );

  return (
    <Stack gap="sm">
      {!hidden && aboveTheLine}
      <ComposerLine hidden={hidden} sendButton={sendButton}>
        {!edit && <RoundButton icon="add" label="Attach" onPress={() => setAttaching(true)} />}
        <MessageBox
          ref={box}
          value={text}
          autoFocus={edit !== null || replyToId !== undefined}
          onChange={type}
          onCursor={followCursor}
          onSend={send}
        />
      </ComposerLine>
      <AttachMenu
        open={attaching}
        heldCount={files.length}
        onClose={() => setAttaching(false)}
        onAttach={(added) => attachToDraft(conversationId, added)}
      />
    </Stack>
  );
}
