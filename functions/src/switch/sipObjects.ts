// ─── Switch: endpoints, logins and addresses in its database ─────────────────

import { ari, NOT_FOUND } from './ari';

export type Options = Record<string, string>;

const PJSIP_OBJECTS = ['asterisk', 'config', 'dynamic', 'res_pjsip'];

export async function putObject(
  controlUrl: string,
  type: string,
  id: string,
  options: Options,
): Promise<void> {
  const fields = Object.entries(options).map(([attribute, value]) => ({ attribute, value }));
  await ari(controlUrl, 'PUT', [...PJSIP_OBJECTS, type, id], { json: { fields } });
}

export async function readObject(
  controlUrl: string,
  type: string,
  id: string,
): Promise<Options | undefined> {
  const body = await ari(controlUrl, 'GET', [...PJSIP_OBJECTS, type, id], { tolerate: NOT_FOUND });
  if (!body) return undefined;
  const fields = JSON.parse(String(body)) as { attribute: string; value: string }[];
  return Object.fromEntries(fields.map(({ attribute, value }) => [attribute, value]));
}

export async function removeObject(controlUrl: string, type: string, id: string): Promise<void> {
  await ari(controlUrl, 'DELETE', [...PJSIP_OBJECTS, type, id], { tolerate: NOT_FOUND });
}
