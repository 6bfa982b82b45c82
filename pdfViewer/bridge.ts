// ─── PDF viewer: the line to the app, from a WebView or a frame ──────────────

import type { ViewerCommand, ViewerState } from './messages';

const { ReactNativeWebView: webView } = window as {
  ReactNativeWebView?: { postMessage(json: string): void };
};

export function report(change: Partial<ViewerState>): void {
  const json = JSON.stringify(change);
  if (webView) webView.postMessage(json);
  else window.parent.postMessage(json, '*');
}

export function onCommand(obey: (command: ViewerCommand) => void): void {
  // Android's WebView sends its messages to the document, and they do not bubble.
  window.addEventListener('message', ({ data }) => obey(JSON.parse(data)), { capture: true });
}
