// ─── History: the last contact and note, on the ringing screen ───────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useIsShortScreen } from '../../hooks/calls/useIsShortScreen';
import { useLastContact, useLastNote } from '../../hooks/history/useLatest';
import { useParty } from '../../hooks/history/useParty';
import { SPACE } from '../../theme/metrics';
import { MOST_SCALE } from '../../theme/typography';
import { dayText } from '../../utils/timeText';
import { Pane } from '../ui/Pane';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { lastContactText } from './historyText';

function BriefLine({ label, text }: { label: string; text: string }): ReactNode {
  const mostLines = useIsShortScreen() ? 2 : 3;
  return (
    <Stack gap="hair" accessible>
      <Words kind="caption" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={MOST_SCALE.frame}>
        {label}
      </Words>
      <Words numberOfLines={mostLines} maxFontSizeMultiplier={MOST_SCALE.frame}>
        {text}
      </Words>
    </Stack>
  );
}

/** It loads while the phone is already ringing, and shows nothing until it has something to say. */
export function CallerBrief({ number }: { number: string }): ReactNode {
  const { extensionId } = useAccount().user;
  const { numbers } = useParty(number);
  const contact = useLastContact(numbers);
  const note = useLastNote(numbers);
  if (!contact && !note) return null;

  return (
    <Pane style={styles.card}>
      {contact && <BriefLine label="Last spoke to" text={lastContactText(contact, extensionId)} />}
      {note && (
        <BriefLine
          label={`Last note · ${dayText(note.writtenAt)} · ${note.authorName}`}
          text={note.text}
        />
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm, padding: SPACE.md } });
