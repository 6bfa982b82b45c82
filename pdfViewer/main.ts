// ─── PDF viewer: a page of its own, shown in a WebView or a frame ────────────

import { onCommand, report } from './bridge';
import { redrawPages, showPdf } from './pages';
import { makeZoomable } from './zoom';

const scroller = document.querySelector('main') as HTMLElement;
const stack = scroller.appendChild(document.createElement('div'));
const zoomTo = makeZoomable(scroller, stack, (zoom) => {
  report({ zoom });
  redrawPages();
});

onCommand((command) => {
  if ('zoomTo' in command) zoomTo(command.zoomTo);
  else showPdf(command.show, scroller, stack).catch(() => report({ phase: 'failed' }));
});
report({ phase: 'ready' });
