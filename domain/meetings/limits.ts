// ─── Meetings: how many people and cameras fit ───────────────────────────────

/** The same as CONFERENCE_SEATS in switch/extensions.conf, which settles a race. */
export const CONFERENCE_SEATS = 1000;
export const ROOM_SEATS = 16;
/** Asterisk gives a leg 16 media lines, and the sound takes one. */
export const SWITCH_CAMERAS = 15;
export const ENCRYPTED_CAMERAS = 6;
export const MAX_INVITEES = 100;

export const CONFERENCE_FULL = 'Conference full';

export const USUAL_MINUTES = 30;
