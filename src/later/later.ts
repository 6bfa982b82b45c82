// ─── Later: a screen or panel, by name, drawn once its code is here ──────────

import { onDemand } from '../utils/onDemand';

export const later = onDemand(() => import('./parts'));
