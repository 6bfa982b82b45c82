// ─── Component: the PDF viewer page in a WebView ─────────────────────────────

import { useQuery } from '@tanstack/react-query';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { ViewerState } from '#pdfViewer/messages';
import { VIEWER_PAGE, type ViewerFrameProps } from './viewerFrame';

const FAILED = JSON.stringify({ phase: 'failed' } satisfies Partial<ViewerState>);

/** Handed over as text, the page needs no access to the phone's files. */
async function readPage(): Promise<string> {
  const { localUri, uri } = await VIEWER_PAGE.downloadAsync();
  return new File(localUri ?? uri).text();
}

export function PdfFrame({ ref, onMessage }: ViewerFrameProps): ReactNode {
  const webView = useRef<WebView>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (json) => webView.current?.postMessage(json) }),
    [],
  );
  const { data: html } = useQuery({
    queryKey: ['pdfViewerPage'],
    queryFn: readPage,
    networkMode: 'always',
    staleTime: Infinity,
    throwOnError: true,
  });
  if (!html) return null;

  return (
    <WebView
      ref={webView}
      source={{ html }}
      originWhitelist={['*']}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={() => onMessage(FAILED)}
      onRenderProcessGone={() => onMessage(FAILED)}
      // The page scrolls and zooms by itself.
      setBuiltInZoomControls={false}
      bounces={false}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
