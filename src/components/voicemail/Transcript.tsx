// ─── Component: what a voicemail says, with its numbers tappable ─────────────

import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { textParts } from '#domain/chat/textParts';
import { useAccount } from '../../context/AccountContext';
import { placeCall } from '../../services/calling/placeCall';
import { askUser } from '../../stores/questionStore';
import { showFailure } from '../../stores/toastStore';
import { Pane } from '../ui/Pane';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

async function callSpokenNumber(number: string): Promise<void> {
  const agreed = await askUser({
    title: `Call ${number}?`,
    detail: 'This number was written down automatically. Check it against the recording.',
    confirmLabel: 'Call',
  });
  if (agreed) await placeCall(number);
}

/** A web address stays plain text, since a misheard one would open a stranger's site. */
export function Transcript({ text }: { text: string }): ReactNode {
  const { country } = useAccount().company;
  const parts = useMemo(() => textParts(text, [], country), [text, country]);

  return (
    <Pane>
      <Stack gap="sm">
        <Words kind="strong">Automatic transcript</Words>
        <Words selectable>
          {parts.map(({ text: words, target }, place) =>
            target?.kind === 'phone' ? (
              <Words
                key={place}
                role="link"
                tone="accent"
                style={styles.number}
                onPress={() => callSpokenNumber(target.number).catch(showFailure)}
              >
                {words}
              </Words>
            ) : (
              words
            ),
          )}
        </Words>
        <Words kind="hint" tone="quiet">
          English only. Names and numbers can be wrong, so listen to check them.
        </Words>
      </Stack>
    </Pane>
  );
}

const styles = StyleSheet.create({ number: { textDecorationLine: 'underline' } });
