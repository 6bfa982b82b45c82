// ─── Queries: voicemail and greetings ────────────────────────────────────────

import { narrowed, type Query } from '../collection';
import { greetingsOf, musicOnHoldOf, type Greeting, type MusicOnHold } from '../model/audio';
import {
  voicemailBoxesOf,
  voicemailsOf,
  type Voicemail,
  type VoicemailBox,
} from '../model/voicemail';

const EVERY_VOICEMAIL = { from: voicemailsOf('any'), everywhere: true } as const;

export function boxesOfExtension(companyId: string, extensionId: string): Query<VoicemailBox> {
  return {
    from: voicemailBoxesOf(companyId),
    where: [['memberExtensionIds', 'array-contains', extensionId]],
  };
}

export function voicemailsInBoxes(companyId: string, boxIds: string[]): Query<Voicemail> {
  return {
    from: voicemailsOf(companyId),
    where: [
      ['boxId', 'in', boxIds],
      ['deleted', '==', false],
    ],
    orderBy: [['receivedAt', 'desc']],
  };
}

export function unreadInBoxes(companyId: string, boxIds: string[]): Query<Voicemail> {
  return narrowed(voicemailsInBoxes(companyId, boxIds), ['read', '==', false]);
}

export function deletedInBoxes(companyId: string, boxIds: string[]): Query<Voicemail> {
  return {
    ...voicemailsInBoxes(companyId, boxIds),
    where: [
      ['boxId', 'in', boxIds],
      ['deleted', '==', true],
    ],
  };
}

export function voicemailsInBox(companyId: string, boxId: string): Query<Voicemail> {
  return voicemailsInBoxes(companyId, [boxId]);
}

/** Those that the first release had yet to send. */
export function voicemailsLeftToEmail(companyId: string): Query<Voicemail> {
  return { from: voicemailsOf(companyId), where: [['emailDueAt', '>', 0]] };
}

export function voicemailsDeletedBefore(instant: number): Query<Voicemail> {
  return { ...EVERY_VOICEMAIL, where: [['deletedAt', '<', instant]] };
}

/** The owner is a user, or the company itself. */
export function greetingsOwnedBy(companyId: string, ownerId: string): Query<Greeting> {
  return {
    from: greetingsOf(companyId),
    where: [['ownerId', '==', ownerId]],
    orderBy: [['name', 'asc']],
  };
}

export function greetingsPlaying(companyId: string, mediaKey: string): Query<Greeting> {
  return { from: greetingsOf(companyId), where: [['mediaKey', '==', mediaKey]] };
}

export function musicPlaying(companyId: string, mediaKey: string): Query<MusicOnHold> {
  return { from: musicOnHoldOf(companyId), where: [['mediaKey', '==', mediaKey]] };
}
