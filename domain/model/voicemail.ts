// ─── Model: VoicemailBox and Voicemail ───────────────────────────────────────

import { companyCollection } from '../collection';
import type { Searchable } from '../history/partySearch';
import type { Clip } from './audio';
import type { Named } from './callEvent';
import type { Returned } from './callRecord';
import type { User } from './user';

export const MAX_BOX_MEMBERS = 50;
export const KEPT_AFTER_DELETION_DAYS = 30;
export const PIN_DIGITS = { fewest: 6, most: 10 };
export const PIN_LOCK_OUT = { misses: 5, minutes: 30 };

export interface VoicemailBox {
  id: string;
  companyId: string;
  name: string;
  /** A personal box comes and goes with its extension. */
  kind: 'personal' | 'shared';
  memberExtensionIds: string[];
  greetingId: string | null;
  /** The queue that it was made for. Whoever joins or leaves that queue joins or leaves the box. */
  queueId?: string | null;
  /** The same, for a rota. */
  rotaId?: string | null;
}

export const voicemailBoxesOf = companyCollection<VoicemailBox>('voicemailBoxes');

export function isBoxMember(box: VoicemailBox | undefined, { extensionId }: User): boolean {
  return extensionId !== null && box !== undefined && box.memberExtensionIds.includes(extensionId);
}

/** What only a box's members see of it. It has the box's id, and a field appears once it is set. */
export interface BoxSettings {
  id: string;
  pinSetAt?: number | null;
  /** The members who also want each message at their own e-mail address. */
  emailUserIds?: string[];
}

export const boxSettingsOf = companyCollection<BoxSettings>('voicemailSettings');

export interface Voicemail extends Clip, Searchable {
  id: string;
  companyId: string;
  boxId: string;
  /** An E.164 number, a colleague's extension number, or empty when withheld. */
  fromE164: string;
  fromName: string | null;
  receivedAt: number;
  read: boolean;
  deleted: boolean;
  deletedAt: number | null;
  /** On a copy: the colleague's name, and when the caller left the original. */
  forwarded: { by: string; leftAt: number } | null;
  returned?: Returned | null;
  /** Automatic, and added some seconds after the message. Absent when no words were made out. */
  transcript?: string;
  /** Who has played it, in that order. */
  listeners?: Named[];
  /** Stored only by the first release: who had yet to get it by e-mail, and when to try next. */
  emailOwedTo?: string[];
  emailDueAt?: number | null;
}

export type VoicemailMarks = Partial<Pick<Voicemail, 'read' | 'deleted'>>;

export const voicemailsOf = companyCollection<Voicemail>('voicemails');
