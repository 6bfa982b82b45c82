// ─── Component: a video's first frame ────────────────────────────────────────

import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { clearCache, createVideoThumbnail } from 'react-native-compressor';

import { beforeSignOut } from '../../../services/session/session';

// The library keeps its stills on disk.
beforeSignOut(() => clearCache());

export function VideoStill({ uri }: { uri: string }): ReactNode {
  const { data } = useQuery({
    queryKey: ['videoStill', uri],
    queryFn: () => createVideoThumbnail(uri),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return data && <Image source={{ uri: data.path }} style={StyleSheet.absoluteFill} />;
}
