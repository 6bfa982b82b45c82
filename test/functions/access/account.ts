// ─── Access rows: accounts, company sign-in and support ──────────────────────

import { SSO_CONNECTIONS } from '#domain/model/ssoConnection';
import { forAnyone, forOneself, type AccessRows } from '../../support/access';
import { signInIdOf } from '../../support/api';
import { addCompany, addEmployee } from '../../support/company';
import { refTo } from '../../support/server';

/** For an operation whose input is the proof, whoever is signed in. */
const forNobody = {
  signedOut: 'not-found',
  removed: 'not-found',
  outsider: 'not-found',
  employee: 'not-found',
} as const;

export const rows: AccessRows = {
  requestPasswordReset: {
    ...forAnyone,
    input: async () => ({ email: (await addEmployee(await addCompany(), '101')).email }),
  },
  checkPasswordCode: { ...forNobody, input: () => ({ code: 'made-up' }) },
  choosePassword: { ...forNobody, input: () => ({ code: 'made-up', password: 'a new password' }) },
  describeDevice: { ...forOneself, input: () => ({ deviceId: 'phone', deviceName: 'iPhone' }) },
  signOutDevice: {
    ...forOneself,
    input: async ({ admin }) => ({ signInId: await signInIdOf(admin) }),
  },
  acceptInvitation: { ...forOneself, input: () => ({}) },
  findSsoProvider: {
    ...forAnyone,
    async input({ company }) {
      const id = `${company.id}.example`;
      const provider = { issuer: `https://${id}`, clientId: 'dialfinch' };
      await refTo(SSO_CONNECTIONS, id).set({ id, companyId: company.id, ...provider });
      return { email: `someone@${id}` };
    },
  },
  // Being signed in counts for nothing here: companySignIn.test.ts tries the tokens that do.
  linkSsoAccount: {
    ...forNobody,
    input: () => ({ email: 'someone@unconnected.example', idToken: 'made-up' }),
  },
  sendSupportRequest: {
    ...forOneself,
    input: () => ({
      subject: 'No sound',
      details: 'Callers cannot hear me.',
      diagnostics: { appVersion: '1', device: 'Phone', network: 'Online', line: 'Ready' },
    }),
  },
};
