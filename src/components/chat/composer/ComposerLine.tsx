// ─── Component: the composer's last line, which can record a voice note ──────

import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, type GestureResponderEvent } from 'react-native';

import { useChat } from '../../../context/ChatContext';
import { MICROPHONE_DENIED } from '../../../hooks/audio/useRecording';
import { attachToDraft } from '../../../services/chat/drafts';
import { sendDraft } from '../../../services/chat/messaging';
import type { LocalFile } from '../../../services/media/localFiles';
import { offerSettings } from '../../../services/media/offerSettings';
import { showFailure } from '../../../stores/toastStore';
import { RoundButton } from '../../ui/RoundButton';
import { Stack } from '../../ui/Stack';
import { RecordingStrip, type Recording } from './RecordingStrip';

interface ComposerLineProps {
  /** Takes the microphone's place once there is something to send. */
  sendButton: ReactNode;
  /** A recording under way shows all the same. */
  hidden: boolean;
  children: ReactNode;
}

/** A tap, a key or a screen reader records hands-free. */
const HINTS = { held: '‹ Slide away to cancel', slidAway: 'Let go to cancel', handsFree: null };

const HOLD_MS = 250;
const CANCELLING_DISTANCE = 90;
/** A press must not end because the finger has left the button. */
const ANYWHERE = 2000;

export function ComposerLine({ sendButton, hidden, children }: ComposerLineProps): ReactNode {
  const chat = useChat();
  const [mode, setMode] = useState<keyof typeof HINTS | null>(null);
  const recording = useRef<Recording>(null);
  const heldAt = useRef({ x: 0, y: 0 });
  const isHeld = mode === 'held' || mode === 'slidAway';

  function touch({ nativeEvent }: GestureResponderEvent): void {
    heldAt.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
  }

  function slide({ nativeEvent }: GestureResponderEvent): void {
    const { x, y } = heldAt.current;
    const distance = Math.hypot(nativeEvent.pageX - x, nativeEvent.pageY - y);
    if (isHeld) setMode(distance > CANCELLING_DISTANCE ? 'slidAway' : 'held');
  }

  function letGo(): void {
    if (mode === 'slidAway') setMode(null);
    // Letting go at once, as to answer the system's question about the microphone, is a tap.
    if (mode === 'held' && !recording.current?.send()) setMode('handsFree');
  }

  function keep(note: LocalFile, toSend: boolean): void {
    setMode(null);
    attachToDraft(chat.conversation.id, [note]);
    if (toSend) sendDraft(chat).catch(showFailure);
  }

  function fail(error: unknown): void {
    setMode(null);
    if (error !== MICROPHONE_DENIED || Platform.OS === 'web') showFailure(error);
    else offerSettings('microphone').catch(showFailure);
  }

  if (hidden && !mode) return null;
  return (
    <Stack across gap="sm" style={styles.line}>
      {mode === 'handsFree' && (
        <RoundButton
          icon="trash-outline"
          tone="danger"
          label="Discard voice note"
          onPress={() => setMode(null)}
        />
      )}
      {mode ? (
        <RecordingStrip ref={recording} hint={HINTS[mode]} onRecorded={keep} onFailure={fail} />
      ) : (
        children
      )}
      {(!mode && sendButton) || (
        <RoundButton
          key="microphone"
          fill={isHeld ? 'danger' : 'brand'}
          icon={mode === 'handsFree' ? 'arrow-up' : 'mic'}
          label={mode ? 'Send voice note' : 'Record a voice note'}
          delayLongPress={HOLD_MS}
          pressRetentionOffset={ANYWHERE}
          cancelable={false}
          onPressIn={touch}
          onLongPress={() => setMode('held')}
          onPressMove={slide}
          onPressOut={letGo}
          onPress={() => (mode ? recording.current?.send() : setMode('handsFree'))}
          style={styles.microphone}
        />
      )}
    </Stack>
  );
}

// In a phone's browser, sliding would otherwise scroll the page and end the press.
const HOLDS_THE_TOUCH = { touchAction: 'none' };

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
  microphone: { ...HOLDS_THE_TOUCH, userSelect: 'none' },
});
