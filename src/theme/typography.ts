// ─── Theme: the bundled font and the text styles ─────────────────────────────

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform, type TextStyle } from 'react-native';

const TEXT_FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

/** Left to load its own font, each icon is drawn twice, and a browser loads the others again. */
export const FONT_FILES = { ...TEXT_FONTS, ...Ionicons.font };

/** A browser draws text at once and redraws it when the font arrives. A phone must wait for it. */
export const SWAPS_FONTS: boolean = Platform.OS === 'web';

function family(name: keyof typeof TEXT_FONTS): string {
  return SWAPS_FONTS ? `${name}, system-ui, sans-serif` : name;
}

export const FACE = {
  regular: family('Inter_400Regular'),
  medium: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FACE.regular, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: FACE.bold, fontSize: 27, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FACE.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  bar: { fontFamily: FACE.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: FACE.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FACE.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FACE.medium, fontSize: 13, lineHeight: 18 },
  hint: { fontFamily: FACE.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FACE.regular, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: FACE.medium, fontSize: 11, lineHeight: 14 },
  section: {
    fontFamily: FACE.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** How far text follows the user's text size: what is read, and the bars and controls around it. */
export const MOST_SCALE = { content: 2, frame: 1.3 } as const;

export type TextKind = keyof typeof TEXT_STYLES;

const LARGEST_SIZE = 34;

/** Type that is large already grows less, so that a name or a number still fits on its line. */
export function mostScaleOf(kind: TextKind): number {
  return Math.min(MOST_SCALE.content, LARGEST_SIZE / TEXT_STYLES[kind].fontSize);
}
