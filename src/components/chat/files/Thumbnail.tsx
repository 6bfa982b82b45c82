// ─── Component: a small picture of a photo, a video or a document ────────────

import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { groupOfFile, kindOfFile } from '#domain/chat/sharedFiles';
import { useFileUri } from '../../../hooks/chat/useFileUri';
import type { ShownFile } from '../../../services/chat/thread';
import { CORNER } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/usePalette';
import { Glyph } from '../../ui/Glyph';
import { VideoStill } from './VideoStill';

/** What shows for a document, and under a picture until that has loaded. */
const ICONS = {
  photo: 'image-outline',
  video: 'play',
  voice: 'mic',
  document: 'document-text-outline',
} as const;

function Picture({ file }: { file: ShownFile }): ReactNode {
  const styles = useStyles();
  const { url: uri, renewIfOld } = useFileUri(file);
  if (!uri) return null;
  if (kindOfFile(file) === 'photo') {
    return (
      <Image
        source={{ uri }}
        resizeMethod="resize"
        onError={renewIfOld}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <>
      <VideoStill uri={uri} />
      <View style={styles.play}>
        <Glyph name="play" tone="onFill" />
      </View>
    </>
  );
}

export function Thumbnail({
  file,
  style,
}: {
  file: ShownFile;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const kind = kindOfFile(file);
  return (
    <View aria-hidden style={[useStyles().frame, style]}>
      <Glyph name={ICONS[kind]} />
      {groupOfFile(file) === 'pictures' && <Picture file={file} />}
    </View>
  );
}

const useStyles = themedStyles(({ raised, scrim }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.small,
    backgroundColor: raised,
  },
  play: {
    position: 'absolute',
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: scrim,
  },
}));
