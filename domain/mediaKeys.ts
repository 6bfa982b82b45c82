// ─── Domain: media keys, which say who may read and write a file ─────────────

import { ID_PATTERN } from './collection';

const SCOPE_KINDS = ['conversation', 'box', 'extension', 'company', 'recording'] as const;

export type ScopeKind = (typeof SCOPE_KINDS)[number];

/** Whoever belongs to the scope may read its files. */
export interface MediaScope {
  companyId: string;
  kind: ScopeKind;
  id: string;
}

export interface MediaKeyParts {
  scope: MediaScope;
  /** The only one who may write or remove the file: a user's id, or SERVER. */
  author: string;
  name: string;
}

export const SERVER = 'server';

export const MEGABYTE = 1024 * 1024;

/** Only the server writes to a box or a recording. */
export const MAX_UPLOAD_BYTES: Record<ScopeKind, number> = {
  conversation: 200 * MEGABYTE,
  extension: 20 * MEGABYTE,
  company: 20 * MEGABYTE,
  box: 0,
  recording: 0,
};

export function conversationScope(companyId: string, id: string): MediaScope {
  return { companyId, kind: 'conversation', id };
}

export function boxScope(companyId: string, id: string): MediaScope {
  return { companyId, kind: 'box', id };
}

export function extensionScope(companyId: string, id: string): MediaScope {
  return { companyId, kind: 'extension', id };
}

export function recordingScope(companyId: string, callId: string): MediaScope {
  return { companyId, kind: 'recording', id: callId };
}

export function companyScope(companyId: string): MediaScope {
  return { companyId, kind: 'company', id: 'audio' };
}

/** `name` is an id, perhaps with an ending such as ".wav": never a name that a user typed. */
export function mediaKey(scope: MediaScope, author: string, name: string): string {
  return [scope.companyId, scope.kind, scope.id, author, name].join('/');
}

/** Undefined for anything that `mediaKey` could not have made from ids. */
export function parseMediaKey(key: string): MediaKeyParts | undefined {
  const segments = key.split('/');
  if (!segments.every((segment) => ID_PATTERN.test(segment))) return undefined;

  const [companyId, kindName, id, author, name, ...surplus] = segments;
  const kind = SCOPE_KINDS.find((known) => known === kindName);
  if (!companyId || !kind || !id || !author || !name || surplus.length > 0) return undefined;
  return { scope: { companyId, kind, id }, author, name };
}

export function isInScope(key: string, { companyId, kind, id }: MediaScope): boolean {
  const scope = parseMediaKey(key)?.scope;
  return scope?.companyId === companyId && scope.kind === kind && scope.id === id;
}

/** A download URL works for at least this long, and outlives its holder's access by little more. */
export const DOWNLOAD_LIFE_SEC = 180;
