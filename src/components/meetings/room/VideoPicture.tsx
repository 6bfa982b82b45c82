// ─── Meeting room: one video track, on a phone ───────────────────────────────

import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView, type MediaStreamTrack } from 'react-native-webrtc';

import type { PictureProps } from './picture';

export function VideoPicture({ track, mirrored }: PictureProps): ReactNode {
  const stream = useMemo(() => new MediaStream([track as unknown as MediaStreamTrack]), [track]);
  // The track belongs to its connection or its camera, so only the wrapper is released.
  useEffect(() => () => stream.release(false), [stream]);
  useKeepAwake();

  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={mirrored}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
