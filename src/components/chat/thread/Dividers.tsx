// ─── Component: the date pill and the line above new messages ────────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/usePalette';
import { dayText } from '../../../utils/timeText';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

export function DayPill({ at }: { at: number }): ReactNode {
  return (
    <View style={useStyles().pill}>
      <Words kind="tag" tone="quiet">
        {dayText(at)}
      </Words>
    </View>
  );
}

export function UnreadLine(): ReactNode {
  const styles = useStyles();
  return (
    <Stack across gap="row" style={styles.unread}>
      <View style={styles.rule} />
      <Words kind="tag" tone="accent">
        New messages
      </Words>
      <View style={styles.rule} />
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    alignSelf: 'center',
    marginTop: SPACE.md,
    marginBottom: SPACE.xs,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.glass,
  },
  unread: { marginTop: SPACE.md, marginHorizontal: SPACE.gutter },
  rule: { flex: 1, height: 1, backgroundColor: palette.fieldRim },
}));
