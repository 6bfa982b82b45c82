// ─── Page: a pushed screen's frame, with its way back ────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLUMN, SPACE, TOUCH_TARGET, WIDE } from '../../theme/metrics';
import { MOST_SCALE } from '../../theme/typography';
import { useIsWide } from '../../theme/useIsWide';
import { themedStyles } from '../../theme/usePalette';
import { Glyph } from '../ui/Glyph';
import { Gutters } from '../ui/Gutters';
import { Stack } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';
import { OfflineBar } from './OfflineBar';
import { Sky } from './Sky';

export interface PageProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** With several actions the title has no middle to sit in, so it starts beside Back. */
  crowded?: boolean;
  /** Segments or a search box, which stay put while the content scrolls. */
  controls?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  subtitle,
  actions,
  crowded,
  controls,
  footer,
  children,
}: PageProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Sky wide={useIsWide()}>
      <Stack across gap="hair" style={styles.bar}>
        <Tap
          aria-label="Back"
          onPress={navigation.goBack}
          style={[styles.back, crowded && styles.tucked]}
        >
          <Glyph name="chevron-back" size={26} />
        </Tap>
        <Stack grow gap="hair">
          <Words
            kind={crowded ? 'strong' : 'bar'}
            role="heading"
            centred={!crowded}
            numberOfLines={2}
            maxFontSizeMultiplier={MOST_SCALE.frame}
          >
            {title}
          </Words>
          {subtitle !== undefined && (
            <Words
              kind="caption"
              tone="quiet"
              centred={!crowded}
              numberOfLines={1}
              maxFontSizeMultiplier={MOST_SCALE.frame}
            >
              {subtitle}
            </Words>
          )}
        </Stack>
        <Stack across gap="xs" style={styles.actions}>
          {actions}
        </Stack>
      </Stack>
      <View style={styles.body}>
        <OfflineBar />
        {controls && <Gutters>{controls}</Gutters>}
        {children}
        {footer && (
          <Stack gap="row" style={styles.footer}>
            {footer}
          </Stack>
        )}
      </View>
    </Sky>
  );
}

const useStyles = themedStyles(({ hairline }) => ({
  bar: {
    paddingHorizontal: SPACE.row,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: hairline,
  },
  body: { ...COLUMN, flex: 1, maxWidth: WIDE.mostDetail },
  back: { justifyContent: 'center' },
  tucked: { marginLeft: -SPACE.row, paddingLeft: SPACE.row },
  actions: { minWidth: TOUCH_TARGET },
  footer: {
    padding: SPACE.gutter,
    paddingTop: SPACE.row,
    borderTopWidth: 1,
    borderTopColor: hairline,
  },
}));
