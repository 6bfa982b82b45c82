// ─── UI: a bevelled glass card ───────────────────────────────────────────────

import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CORNER, SPACE } from '../../theme/metrics';
import { bevelOf, themedStyles } from '../../theme/usePalette';

export function Pane({ style, ...view }: ViewProps): ReactNode {
  return <View {...view} style={[useStyles().pane, style]} />;
}

const useStyles = themedStyles((palette) => ({
  pane: { ...bevelOf(palette), borderRadius: CORNER.card, padding: SPACE.gutter, gap: SPACE.md },
}));
