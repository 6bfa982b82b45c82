// ─── Access rows: an admin's work on people and extensions ───────────────────

import { forAdmins, type AccessRows, type Scene } from '../../support/access';
import { addNote } from '../../support/history';

const describedAgain = ({ employee }: Scene) =>
  ({
    displayName: 'Renamed',
    email: employee.email,
    role: 'admin',
    extensionNumber: '300',
  }) as const;

const listedAgain = (scene: Scene) => ({ rows: [{ line: 2, ...describedAgain(scene) }] });

const theEmployee = ({ employee }: Scene) => ({ userId: employee.id });

export const rows: AccessRows = {
  invitePerson: { ...forAdmins, outsider: 'already-exists', input: describedAgain },
  savePerson: {
    ...forAdmins,
    outsider: 'not-found',
    input: (scene) => ({ ...describedAgain(scene), ...theEmployee(scene) }),
  },
  resendInvitation: { ...forAdmins, outsider: 'not-found', input: theEmployee },
  listDependents: { ...forAdmins, outsider: 'not-found', input: theEmployee },
  signOutEverywhere: { ...forAdmins, outsider: 'not-found', input: theEmployee },
  removePerson: { ...forAdmins, outsider: 'not-found', input: theEmployee },
  deleteLeaversNote: {
    ...forAdmins,
    outsider: 'not-found',
    input: async ({ company }) => ({ noteId: await addNote(company.id) }),
  },
  saveExtension: {
    ...forAdmins,
    outsider: 'not-found',
    input: ({ employee }) => ({ ...employee.extension, number: '300', listenerExtensionIds: [] }),
  },
  suggestExtensionNumber: { ...forAdmins, outsider: 'allowed', input: () => ({}) },
  readSpreadsheet: {
    ...forAdmins,
    outsider: 'allowed',
    input: () => ({ base64: btoa('Name,Email') }),
  },
  previewImport: { ...forAdmins, outsider: 'allowed', input: listedAgain },
  importPeople: { ...forAdmins, outsider: 'allowed', input: listedAgain },
};
