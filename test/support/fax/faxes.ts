// ─── Test support: sending faxes and finding them ────────────────────────────

import '../environment';

import { randomUUID } from 'node:crypto';

import { putFax } from '#dev/seed/faxBuilder';
import { faxUploadKey } from '#domain/fax/keys';
import { isUnderWay } from '#domain/fax/outcome';
import { faxesOf, type Fax } from '#domain/model/fax';
import { faxesOfExtension } from '#domain/queries/fax';
import { performAs } from '../api';
import { addCompany, addDirectNumber, addEmployee, addNumber, type Employee } from '../company';
import { eventually } from '../eventually';
import { putObject } from '../media';
import { findRow, findRows } from '../server';
import { faxTiff } from './documents';

export const SUPPLIER = '+441614960777';

/** Robin has a direct line to send from, and Sam the company's fax number. */
export async function addFaxOffice() {
  const company = await addCompany();
  const robin = await addEmployee(company, '101');
  const sam = await addEmployee(company, '102', { displayName: 'Sam Featherstonehaugh-Okoro' });
  const [direct, fax] = await Promise.all([
    addDirectNumber(robin),
    addNumber({ companyId: company.id, route: 'fax', assignedTo: sam.extensionId }),
  ]);
  return { company, robin, sam, directNumber: direct.e164, faxNumber: fax.e164 };
}

/** Uploads the files, by name, and gives the request that would fax them. */
export async function faxRequest(sender: Employee, to: string, files: Record<string, Uint8Array>) {
  const uploads = Object.entries(files).map(async ([name, bytes]) => {
    const file = { id: randomUUID(), name, mime: 'application/pdf', sizeBytes: 1 };
    const key = faxUploadKey({ ...sender, userId: sender.id }, file.id);
    await putObject(key, bytes, file.mime);
    return { ...file, key };
  });
  return { faxId: randomUUID(), to, coverNote: '', files: await Promise.all(uploads) };
}

export async function sendFax(sender: Employee, to: string, files: Record<string, Uint8Array>) {
  const request = await faxRequest(sender, to, files);
  await performAs(sender, 'sendFax', request);
  return request.faxId;
}

export const findFax = ({ companyId }: Employee, id: string) => findRow(faxesOf(companyId), id);

export const faxesListedFor = ({ companyId, extensionId }: Employee) =>
  findRows(faxesOfExtension(companyId, extensionId), 50);

export const settledFax = (sender: Employee, id: string) =>
  eventually(async () => {
    const fax = await findFax(sender, id);
    return fax && !isUnderWay(fax) && fax;
  }, 90_000);

export const newestFax = (recipient: Employee) =>
  eventually(async () => (await faxesListedFor(recipient))[0]);

/** A stored fax with real pages; received and unread unless the details say otherwise. */
export async function addFax({ companyId, extensionId }: Employee, details: Partial<Fax> = {}) {
  const basics = { id: randomUUID(), companyId, extensionId, remoteE164: SUPPLIER };
  return putFax(
    { ...basics, direction: 'in', status: 'received', createdAt: Date.now(), ...details },
    await faxTiff(details.pages ?? 1),
  );
}
