// ─── History: the way to it from a call, a voicemail or a fax ────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinkRow } from '../ui/LinkRow';
import { RoundButton } from '../ui/RoundButton';

interface HistoryButtonProps {
  /** As calls store it. */
  number: string;
  /** As a round button, for a page's bar. */
  round?: boolean;
}

/** Shows nothing for an extension or a withheld number. */
export function HistoryButton({ number, round }: HistoryButtonProps): ReactNode {
  const navigation = useNavigation();
  const open = (): void => navigation.navigate('History', { number });
  if (!number.startsWith('+')) return null;

  return round ? (
    <RoundButton icon="time-outline" label="History and notes" onPress={open} />
  ) : (
    <LinkRow icon="time-outline" title="History and notes" onPress={open} />
  );
}
