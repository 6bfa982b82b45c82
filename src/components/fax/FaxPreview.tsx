// ─── Component: a fax's pages, with zoom ─────────────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LEAST_ZOOM, MOST_ZOOM } from '#pdfViewer/messages';
import { usePdfViewer, type PagesSource } from '../../hooks/fax/usePdfViewer';
import { CORNER, SPACE } from '../../theme/metrics';
import { MOST_SCALE } from '../../theme/typography';
import { raisedOf, themedStyles } from '../../theme/usePalette';
import { Pending } from '../list/Pending';
import { GlyphButton } from '../ui/GlyphButton';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { PdfFrame } from './PdfFrame';

interface FaxPreviewProps {
  source: PagesSource;
  /** The pages have the whole screen. */
  expanded: boolean;
  onExpand(expanded: boolean): void;
}

const ZOOM_STEP = 1.6;

export function FaxPreview({ source, expanded, onExpand }: FaxPreviewProps): ReactNode {
  const styles = useStyles();
  const viewer = usePdfViewer(source);
  const { frame, page, pages, zoom, zoomTo } = viewer;

  return (
    <Stack grow>
      {frame && <PdfFrame {...frame} />}
      {viewer.loading ? (
        <View style={StyleSheet.absoluteFill}>
          <Pending
            status={viewer}
            empty={{ icon: 'document-outline', title: 'No pages', hint: 'This fax is empty.' }}
          />
        </View>
      ) : (
        <Stack across gap="hair" style={styles.tools}>
          <Words kind="label" maxFontSizeMultiplier={MOST_SCALE.frame} style={styles.place}>
            {`Page ${page} of ${pages}`}
          </Words>
          <GlyphButton
            icon="remove"
            label="Zoom out"
            disabled={zoom <= LEAST_ZOOM}
            onPress={() => zoomTo(zoom / ZOOM_STEP)}
          />
          <GlyphButton
            icon="add"
            label="Zoom in"
            disabled={zoom >= MOST_ZOOM}
            onPress={() => zoomTo(zoom * ZOOM_STEP)}
          />
          <GlyphButton
            icon={expanded ? 'contract-outline' : 'expand-outline'}
            label={expanded ? 'Leave full screen' : 'Full screen'}
            onPress={() => onExpand(!expanded)}
          />
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  tools: {
    ...raisedOf(palette),
    position: 'absolute',
    bottom: SPACE.md,
    alignSelf: 'center',
    paddingRight: SPACE.xs,
    borderRadius: CORNER.round,
  },
  place: { paddingLeft: SPACE.gutter, paddingRight: SPACE.xs },
}));
