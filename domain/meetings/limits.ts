// ─── Meetings: how many people and cameras fit ───────────────────────────────

/** The same as CONFERENCE_SEATS in switch/extensions.conf, which settles a race. */
export const CONFERENCE_SEATS = 1000;
export const ROOM_SEATS = 16;
/** Asterisk gives a leg 16 media lines, and the sound takes one. */
export const SWITCH_CAMERAS = 15;
export const ENCRYPTED_CAMERAS = 6;
/** How many tiles those who only have the sound may take. */
export const CALLER_TILES = 4;
/** The same as in rules/meetings.rules. */
export const MAX_ROOM_MESSAGE_LENGTH = 1000;
/** A device shows this many of the latest messages. */
export const MOST_ROOM_MESSAGES = 200;
export const MAX_INVITEES = 100;
export const MAX_INVITED_GUESTS = 30;

/** How often an app in an encrypted meeting tells the server that it is still there. */
export const HEARTBEAT_MS = 20_000;

export const CONFERENCE_FULL = 'Conference full';

export const USUAL_MINUTES = 30;
