// ─── Component: text with the words that were searched for marked ────────────

import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { splitAtMatches } from '#domain/chat/wordSearch';
import { HIGHLIGHTER } from '../../../theme/palettes';
import { FACE } from '../../../theme/typography';

/** It goes inside a text. */
export function Highlighted({ text, search }: { text: string; search?: string }): ReactNode {
  if (!search) return text;
  return splitAtMatches(text, search).map((piece, place) =>
    piece.isMatch ? (
      <Text key={place} testID="match" style={styles.match}>
        {piece.text}
      </Text>
    ) : (
      piece.text
    ),
  );
}

const styles = StyleSheet.create({ match: { ...HIGHLIGHTER, fontFamily: FACE.bold } });
