// ─── Handlers: company administration ────────────────────────────────────────

import type { adminOperations } from '#domain/api/admin';
import { signOutEverywhere } from '../account/signOut';
import { LIST_FORMATS } from '#domain/import/listKinds';
import type { Handlers } from '../core/handlers';
import { readSpreadsheet } from '../import/spreadsheets';
import { saveCompanyDetails, saveDestinationPolicy, saveSupportDesk } from './company';
import { listDeadEnds } from './deadEnds';
import { deleteSetUpItem } from './deletion';
import { saveEmergencyRegistration } from './emergency';
import { saveExtension, suggestExtensionNumber } from './extensions';
import { listDependents } from './handOver';
import { invitePerson, resendInvitation } from './invitations';
import { deleteLeaversNote } from './leaversNotes';
import { requestNumber } from './numberRequests';
import { listFreeNumbers, saveNumber } from './numbers';
import { closeNow, reopenNow, saveOpeningHours } from './openingHours';
import { savePerson } from './people';
import { importPeople, previewImport } from './peopleImport';
import { saveQueue } from './queues';
import { saveReceptionist } from './receptionists';
import { removePerson } from './removal';
import { saveRota } from './rotas';
import { saveSharedBox } from './sharedBoxes';
import { saveCompanyGreeting, saveHoldMusic } from './sounds';

export const adminHandlers: Handlers<typeof adminOperations> = {
  invitePerson,
  savePerson,
  resendInvitation: ({ userId }, admin) => resendInvitation(userId, admin),
  signOutEverywhere: ({ userId }, admin) => signOutEverywhere(userId, admin),
  listDependents: ({ userId }, admin) => listDependents(userId, admin),
  removePerson,
  deleteLeaversNote: ({ noteId }, admin) => deleteLeaversNote(noteId, admin),
  saveExtension,
  suggestExtensionNumber: (_input, admin) => suggestExtensionNumber(admin),
  readSpreadsheet: ({ kind, base64 }) =>
    readSpreadsheet(Buffer.from(base64, 'base64'), LIST_FORMATS[kind]),
  previewImport: ({ rows }, admin) => previewImport(rows, admin),
  importPeople: ({ rows }, admin) => importPeople(rows, admin),

  listFreeNumbers: ({ type }, admin) => listFreeNumbers(type, admin),
  saveNumber,
  requestNumber,

  saveReceptionist,
  saveQueue,
  saveRota,
  saveSharedBox,
  saveCompanyGreeting,
  saveHoldMusic,
  deleteSetUpItem,
  listDeadEnds: (_input, admin) => listDeadEnds(admin),

  saveOpeningHours,
  closeNow,
  reopenNow: (_input, admin) => reopenNow(admin),

  saveCompanyDetails,
  saveDestinationPolicy,
  saveEmergencyRegistration,
  saveSupportDesk,
};
