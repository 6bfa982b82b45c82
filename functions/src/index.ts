// ─── Functions: everything that is deployed ──────────────────────────────────

import './core/options';

export * from './api/functions';
export * from './account/functions';
export * from './admin/functions';
export * from './calls/functions';
export * from './chat/functions';
export * from './fax/functions';
export * from './jobs/functions';
export * from './media/functions';
export * from './meetings/guests/functions';
export * from './migrations/functions';
export * from './recordings/functions';
export * from './reports/functions';
export * from './ringBacks/functions';
export * from './sso/functions';
export * from './texts/functions';
export * from './transcripts/functions';
export * from './voicemail/functions';
