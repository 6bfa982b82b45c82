// ─── PDF viewer: what it and the app say to each other, as JSON ──────────────

export const LEAST_ZOOM = 1;
export const MOST_ZOOM = 5;

export type ViewerCommand = { show: string } | { zoomTo: number };

/** Each report holds only what changed. */
export interface ViewerState {
  phase: 'starting' | 'ready' | 'shown' | 'failed';
  page: number;
  zoom: number;
}
