// ─── UI: the glass row of every list and settings page ───────────────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOpenBeside } from '../../context/PaneContext';
import type { Unsent } from '../../services/data/unsent';
import type { IconName } from '../../theme/iconName';
import { CORNER, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useIsCramped } from '../../theme/useIsCramped';
import { bevelOf, themedStyles } from '../../theme/usePalette';
import { GlyphTile } from './GlyphTile';
import { Stack } from './Stack';
import { Tap, type TapProps } from './Tap';
import { UnsentNote } from './UnsentNote';
import { Words } from './Words';

export interface RowProps extends Omit<TapProps, 'children' | 'style'> {
  title: string;
  detail?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** At the end of the row, and part of its tap. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the row's tap. */
  actions?: ReactNode;
  tone?: Tone;
  highlighted?: boolean;
  /** The route or the id that it leads to. The row is marked while that is open beside it. */
  opens?: string;
  /** A change to what the row shows, which the server does not have yet. */
  unsent?: Unsent | null;
}

export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  actions,
  tone,
  highlighted,
  opens,
  unsent,
  ...tap
}: RowProps): ReactNode {
  const styles = useStyles();
  const cramped = useIsCramped();
  const isOpen = useIsOpenBeside(opens);
  const content = (
    <>
      {icon && !cramped && <GlyphTile name={icon} tone={tone} />}
      {leading}
      <Stack grow gap="hair">
        <Words kind="strong" tone={tone} numberOfLines={cramped ? 4 : 3}>
          {title}
        </Words>
        {typeof detail === 'string' ? (
          <Words kind="hint" tone="quiet">
            {detail}
          </Words>
        ) : (
          detail
        )}
        <UnsentNote unsent={unsent} />
      </Stack>
      {trailing}
    </>
  );

  return (
    <View style={[styles.card, highlighted && styles.highlighted, isOpen && styles.open]}>
      {tap.onPress ? (
        <Tap {...tap} {...(isOpen && { 'aria-current': true })} style={styles.main}>
          {content}
        </Tap>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions && (
        <Stack across gap="sm" style={styles.actions}>
          {actions}
        </Stack>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...bevelOf(palette), flexDirection: 'row', borderRadius: CORNER.card },
  highlighted: { backgroundColor: palette.selected },
  open: {
    backgroundColor: palette.selected,
    borderTopColor: palette.accent,
    borderLeftColor: palette.accent,
    borderBottomColor: palette.accent,
    borderRightColor: palette.accent,
  },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.row,
    borderRadius: CORNER.card,
  },
  actions: { paddingRight: SPACE.row },
}));
