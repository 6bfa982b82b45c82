// ─── Meeting room: somebody’s screen, large and with zoom ───────────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MOST_ZOOM, type Size } from '#domain/meetings/zoom';
import { useZoom } from '../../../hooks/meetings/useZoom';
import { CORNER, SPACE } from '../../../theme/metrics';
import { NAVY } from '../../../theme/palettes';
import { MOST_SCALE } from '../../../theme/typography';
import { Waiting } from '../../ui/Blank';
import { RoundButton } from '../../ui/RoundButton';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { VideoPicture } from './VideoPicture';

interface SharedScreenProps {
  name: string;
  /** Undefined until the connection carries it. */
  stream: MediaStream | undefined;
}

const ZOOM_STEP = 1.5;
const UNMEASURED: Size = { width: 1, height: 1 };

export function SharedScreen({ name, stream }: SharedScreenProps): ReactNode {
  const [frame, setFrame] = useState(UNMEASURED);
  const [pixels, setPixels] = useState<Size>();
  const { zoom, zoomBy, gestures } = useZoom(pixels ?? UNMEASURED, frame);
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];

  return (
    <View role="group" aria-label={`Screen shared by ${name}`} style={styles.card}>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        {!(stream && pixels) && <Waiting />}
        {stream && (
          <View style={[StyleSheet.absoluteFill, { transform }]}>
            <VideoPicture
              stream={stream}
              fit="contain"
              onSize={(size) => setPixels(size.width > 0 ? size : undefined)}
            />
          </View>
        )}
        <View {...gestures} collapsable={false} style={[StyleSheet.absoluteFill, styles.glass]} />
      </View>
      <Stack across gap="sm" style={styles.bar}>
        <Words
          kind="label"
          numberOfLines={2}
          maxFontSizeMultiplier={MOST_SCALE.frame}
          style={styles.name}
        >
          {`${name} is sharing`}
        </Words>
        <RoundButton
          repeatable
          icon="remove"
          tone="ink"
          label="Zoom out"
          disabled={zoom.scale === 1}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <RoundButton
          repeatable
          icon="add"
          tone="ink"
          label="Zoom in"
          disabled={zoom.scale === MOST_ZOOM}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </Stack>
    </View>
  );
}

// In a phone's browser, a pinch would otherwise zoom the whole page.
const HOLDS_THE_TOUCH = { touchAction: 'none' };

const styles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: CORNER.small,
    borderWidth: 1,
    borderColor: NAVY.hairline,
    backgroundColor: NAVY.fieldFill,
  },
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: NAVY.scrim },
  glass: { ...HOLDS_THE_TOUCH, userSelect: 'none' },
  bar: { padding: SPACE.xs, paddingLeft: SPACE.md },
  name: { flex: 1 },
});
