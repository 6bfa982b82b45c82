// ─── Component: a photo or a video, which opens the viewer ───────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { kindOfFile } from '#domain/chat/sharedFiles';
import type { SharedFile } from '#domain/model/chat';
import type { ShownFile } from '../../../services/chat/thread';
import { albumStore } from '../../../stores/albumStore';
import { Tap, type TapProps } from '../../ui/Tap';
import { Thumbnail } from './Thumbnail';

interface PictureTileProps extends Pick<TapProps, 'style' | 'onLongPress'> {
  file: ShownFile;
  /** It and its neighbours, to swipe through. */
  album: ShownFile[];
  /** Its width over its height. */
  shape: number;
}

export function PictureTile({ file, album, shape, ...tap }: PictureTileProps): ReactNode {
  const navigation = useNavigation();
  const picture = <Thumbnail file={file} style={{ aspectRatio: shape }} />;

  function open({ key, name, mime }: SharedFile): void {
    albumStore.setState({ files: album.filter((other) => 'key' in other) });
    navigation.navigate('SharedMedia', { mediaKey: key, name, mime });
  }

  if ('id' in file) {
    return (
      <View role="img" aria-label={file.name} style={tap.style}>
        {picture}
      </View>
    );
  }
  const verb = kindOfFile(file) === 'video' ? 'Play' : 'View';
  return (
    <Tap {...tap} aria-label={`${verb} ${file.name}`} onPress={() => open(file)}>
      {picture}
    </Tap>
  );
}
