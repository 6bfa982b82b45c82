// ─── Motion: every part that needs the animation libraries ───────────────────

// Code that two separately loaded files share joins a browser's first load. As one file, these
// keep the large animation and gesture libraries out of it.
export { FloatingCard } from '../call/FloatingCard';
export { Pulse } from '../call/Pulse';
export { TypingBubble } from '../chat/thread/TypingBubble';
export { ToastLayer } from '../overlays/ToastLayer';
