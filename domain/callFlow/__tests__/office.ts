// ─── Test support: a company that the call flow can route calls in ───────────

import { queueRow, receptionistRow, rotaWith, ruleFor } from '#test/support/callHandlingRows';
import { companyScope, mediaKey, SERVER } from '../../mediaKeys';
import { answeringRulesOf, type AnsweringRule } from '../../model/answeringRule';
import { musicOnHoldOf, type MusicOnHold } from '../../model/audio';
import {
  queuesOf,
  receptionistsOf,
  type AutoReceptionist,
  type Queue,
} from '../../model/callHandling';
import type { RecordingPolicy } from '../../model/callRecording';
import { COMPANIES, newCompany } from '../../model/company';
import { extensionClaimsOf, extensionsOf } from '../../model/extension';
import { PHONE_NUMBERS, type NumberRoute } from '../../model/phoneNumber';
import { membersOfRota, rotasOf, type RotaSettings } from '../../model/rota';
import { SIP_ACCOUNTS, type DeviceKind } from '../../model/sipAccount';
import { USERS } from '../../model/user';
import { voicemailBoxesOf } from '../../model/voicemail';
import { voicemailPinsOf } from '../../model/voicemailPin';
import { newExtension, newUser, personalBoxFor } from '../../people';
import { MemorySetup } from './memorySetup';

export const COMPANY_ID = 'alder';
export const SHARED_BOX_ID = 'box-shared';

export type Worker = ReturnType<Office['hire']>;

const companyId = COMPANY_ID;

export class Office extends MemorySetup {
  readonly company = this.put(
    COMPANIES,
    newCompany({ id: companyId, name: 'Alder & Finch', country: 'GB', timeZone: 'Europe/London' }),
  );

  readonly sharedBox = this.put(voicemailBoxesOf(companyId), {
    id: SHARED_BOX_ID,
    companyId,
    name: 'Enquiries',
    kind: 'shared',
    memberExtensionIds: [],
    greetingId: null,
  });

  addNumber(route: NumberRoute, assignedTo: string | null, label = '') {
    const e164 = `+441134960${String(this.rowsOf(PHONE_NUMBERS).size).padStart(3, '0')}`;
    const number = { id: e164, e164, companyId, country: 'GB', type: 'local' } as const;
    return this.put(PHONE_NUMBERS, { ...number, route, assignedTo, label }).e164;
  }

  addAccount(userId: string, kind: DeviceKind) {
    const id = kind[0] + String(this.rowsOf(SIP_ACCOUNTS).size).padStart(9, '0');
    const account = { id, kind, companyId, userId, deviceId: null, password: '', lastUsedAt: 0 };
    const { extensionId } = this.rowsOf(USERS).get(userId)!;
    return this.put(SIP_ACCOUNTS, { ...account, extensionId }).id;
  }

  /** Someone with an extension, a box, a direct number, an app and a desk phone. */
  hire(number: string, name = `Person ${number}`) {
    const [id, userId, boxId] = [`ext-${number}`, `user-${number}`, `box-${number}`];
    const person = { companyId, displayName: name, email: '', invitedAt: null };
    const blank = structuredClone(newUser({ ...person, id: userId, role: 'employee' }));
    const user = this.put(USERS, { ...blank, extensionId: id });
    const extension = this.put(
      extensionsOf(companyId),
      newExtension({ id, companyId, number, name, userId, voicemailBoxId: boxId }),
    );
    this.put(extensionClaimsOf(companyId), { id: number, extensionId: id });
    const app = this.addAccount(userId, 'app');
    extension.deskDeviceId = this.addAccount(userId, 'desk');
    return {
      id,
      user,
      extension,
      box: this.put(voicemailBoxesOf(companyId), personalBoxFor(extension)),
      e164: this.addNumber('extension', id, 'Direct line'),
      app,
      desk: extension.deskDeviceId,
    };
  }

  addRule({ id }: { id: string }, details: Partial<AnsweringRule>) {
    return this.put(answeringRulesOf(companyId), ruleFor(id, details));
  }

  setPin(boxId: string, pin: string) {
    this.rowsOf(voicemailPinsOf(companyId)).set(boxId, { salt: '', pinHash: pin });
  }

  addMusic(name: string) {
    const track = { id: 'track', mediaKey: mediaKey(companyScope(companyId), SERVER, name) };
    this.company.defaultMusicOnHoldId = this.put(musicOnHoldOf(companyId), track as MusicOnHold).id;
  }

  record(...targets: RecordingPolicy['targets']) {
    Object.assign(this.company, {
      recording: true,
      recordingPolicy: { retentionDays: 90, targets },
    });
  }

  addQueue(members: { id: string }[], details: Partial<Queue> = {}) {
    const memberExtensionIds = members.map(({ id }) => id);
    const row = queueRow(companyId, {
      memberExtensionIds,
      overflowBoxId: SHARED_BOX_ID,
      ...details,
    });
    this.put(queuesOf(companyId), row);
    return { id: row.id, e164: this.addNumber('queue', row.id, 'Sales line') };
  }

  /** Gives the destination that leads to it. */
  addRota(details: Partial<RotaSettings>) {
    const rota = rotaWith(details);
    const memberExtensionIds = membersOfRota(rota);
    this.put(rotasOf(companyId), { ...rota, companyId, memberExtensionIds, boxId: SHARED_BOX_ID });
    return { kind: 'rota', target: rota.id } as const;
  }

  addReceptionist(details: Partial<AutoReceptionist> = {}) {
    const { id } = this.put(receptionistsOf(companyId), receptionistRow(companyId, details));
    return { id, e164: this.addNumber('receptionist', id, 'Main number') };
  }
}
