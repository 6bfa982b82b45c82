// ─── Component: what holds the PDF viewer page ───────────────────────────────

import { Asset } from 'expo-asset';
import type { Ref } from 'react';

export interface ViewerHandle {
  postMessage(json: string): void;
}

export interface ViewerFrameProps {
  ref: Ref<ViewerHandle>;
  onMessage(json: string): void;
}

/** Built from pdfViewer/ after `npm install`. */
export const VIEWER_PAGE = Asset.fromModule(require('#assets/dist/pdfViewer.html'));
