// ─── Call: the minimised card ────────────────────────────────────────────────

export { DraggableCard as FloatingCard } from '../motion/whenLoaded';
