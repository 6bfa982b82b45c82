// ─── Routes: texts ───────────────────────────────────────────────────────────

import { NewTextScreen } from '../../screens/texts/NewTextScreen';
import { TextThreadScreen } from '../../screens/texts/TextThreadScreen';
import { route } from '../route';

export const textsRoutes = {
  NewText: route('new-text', () => NewTextScreen),
  /** `from` is the business number. Left out, it is the one that they last exchanged texts with. */
  TextThread: route<{ number: string; from?: string }>('texts/:number', () => TextThreadScreen),
};
