// ─── Meeting room: one video stream, on a phone ──────────────────────────────

import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RTCView, type MediaStream } from 'react-native-webrtc';

import type { PictureProps } from './picture';

export function VideoPicture({ stream, mirrored, fit = 'cover', onSize }: PictureProps): ReactNode {
  useKeepAwake();
  return (
    <RTCView
      streamURL={(stream as unknown as MediaStream).toURL()}
      mirror={mirrored}
      objectFit={fit}
      onDimensionsChange={onSize && (({ nativeEvent }) => onSize(nativeEvent))}
      style={StyleSheet.absoluteFill}
    />
  );
}
