// ─── Component: the PDF viewer page in a sandboxed frame ─────────────────────

import { useEffect, useImperativeHandle, useRef, type CSSProperties, type ReactNode } from 'react';

import { VIEWER_PAGE, type ViewerFrameProps } from './viewerFrame';

// A frame is see-through only while its colour scheme is that of its page.
const FILL: CSSProperties = { flex: 1, minHeight: 0, border: 0, colorScheme: 'light' };

export function PdfFrame({ ref, onMessage }: ViewerFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      // A sandboxed page has no origin to name.
      postMessage: (json) => frame.current?.contentWindow?.postMessage(json, '*'),
    }),
    [],
  );

  useEffect(() => {
    function listen({ source, data }: MessageEvent<string>): void {
      if (source === frame.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title="Fax pages"
      src={VIEWER_PAGE.uri}
      sandbox="allow-scripts"
      style={FILL}
    />
  );
}
