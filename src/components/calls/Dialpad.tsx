// ─── Calls: the dialpad ──────────────────────────────────────────────────────

import { getStringAsync } from 'expo-clipboard';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { readDialString } from '#domain/dialling';
import { Refusal } from '#domain/refusal';
import { useAccount } from '../../context/AccountContext';
import { useIsShortScreen } from '../../hooks/calls/useIsShortScreen';
import { useAction } from '../../hooks/data/useAction';
import { placeCall } from '../../services/calling/placeCall';
import { SPACE } from '../../theme/metrics';
import { useIsWide } from '../../theme/useIsWide';
import { afterPause } from '../../utils/postDial';
import { RoundButton } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';
import { CallOptions } from './CallOptions';
import { DialHelp } from './DialHelp';
import { DialKeys, KEYS_COLUMN } from './DialKeys';
import { NumberEntry } from './NumberEntry';

/** What a pasted text will dial, with any words and labels gone. */
function keysIn(text: string, country: string): string | undefined {
  const read = readDialString(text, country);
  if (read.kind === 'invalid') return undefined;
  if (read.kind !== 'external') return read.number;
  return read.e164 + afterPause(read.postDial);
}

async function numberOnClipboard(country: string): Promise<string> {
  const keys = keysIn(await getStringAsync(), country);
  if (keys) return keys;
  throw new Refusal('invalid-argument', 'There’s no phone number to paste. Copy one first.');
}

export function Dialpad({ initialNumber = '' }: { initialNumber?: string }): ReactNode {
  const { country } = useAccount().company;
  const short = useIsShortScreen();
  const wide = useIsWide();
  const [typed, setTyped] = useState(initialNumber);
  const lastDialled = useRef('');
  const press = useCallback((key: string): void => setTyped((before) => before + key), []);
  const paste = useAction(async () => setTyped(await numberOnClipboard(country)));

  function edit(text: string): void {
    const isPastedWords = text.length > typed.length + 1 && /\p{L}{3}/u.test(text);
    setTyped((isPastedWords && keysIn(text, country)) || text);
  }

  async function dial(number: string): Promise<void> {
    // As on any phone, Dial with nothing typed brings back the last number.
    if (!number && lastDialled.current) return setTyped(lastDialled.current);
    if (!(await placeCall(number))) return;
    lastDialled.current = number;
    setTyped('');
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <CallOptions />
      <Stack gap="hair" style={styles.display}>
        <NumberEntry value={typed} onChange={edit} onSubmit={() => dial(typed)} />
        <DialHelp typed={typed} onDial={dial} />
      </Stack>
      <DialKeys dialling onKey={press} />
      <Stack across style={[styles.actions, (!short || wide) && styles.roomy]}>
        <RoundButton icon="clipboard-outline" label="Paste" onPress={paste.run} />
        <RoundButton
          fill="success"
          icon="call"
          label="Dial"
          size={short ? 52 : 68}
          onPress={() => dial(typed)}
        />
        <RoundButton
          icon="backspace-outline"
          label="Delete"
          repeatable
          accessibilityHint="Press and hold to clear the number"
          disabled={!typed}
          onPress={() => setTyped((before) => before.slice(0, -1))}
          onLongPress={() => setTyped('')}
        />
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs },
  display: { flexGrow: 1, justifyContent: 'center' },
  actions: { ...KEYS_COLUMN, justifyContent: 'space-around', paddingVertical: SPACE.hair },
  roomy: { paddingTop: SPACE.sm, paddingBottom: SPACE.gutter },
});
