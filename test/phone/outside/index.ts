// ─── Outside the phone: everything that runs in plain Node ───────────────────

import '../../support/emulatorsOnly';

export { eventually } from '../../support/eventually';
export * from './office';
export * from './wire';
