// ─── Queries: texts ──────────────────────────────────────────────────────────

import type { Filter, Query } from '../collection';
import {
  textLinesOf,
  textsOf,
  textThreadsOf,
  type TextLine,
  type TextMessage,
  type TextThread,
} from '../model/text';

export function allTextLines(companyId: string): Query<TextLine> {
  return { from: textLinesOf(companyId) };
}

export function textLinesOfExtension(companyId: string, extensionId: string): Query<TextLine> {
  return {
    from: textLinesOf(companyId),
    where: [['memberExtensionIds', 'array-contains', extensionId]],
  };
}

export function threadsOnLines(
  companyId: string,
  lineIds: string[],
  ...filters: Filter<TextThread>[]
): Query<TextThread> {
  return {
    from: textThreadsOf(companyId),
    where: [['businessE164', 'in', lineIds], ...filters],
    orderBy: [['activeAt', 'desc']],
  };
}

export function unreadThreads(companyId: string, lineIds: string[]): Query<TextThread> {
  return threadsOnLines(companyId, lineIds, ['isUnread', '==', true]);
}

export function threadsWith(
  companyId: string,
  lineIds: string[],
  outsideNumber: string,
): Query<TextThread> {
  return threadsOnLines(companyId, lineIds, ['outsideNumber', '==', outsideNumber]);
}

export function textsWith(
  companyId: string,
  lineIds: string[],
  outsideNumbers: string[],
): Query<TextMessage> {
  return {
    from: textsOf(companyId),
    where: [
      ['businessE164', 'in', lineIds],
      ['outsideNumber', 'in', outsideNumbers],
    ],
    orderBy: [['at', 'desc']],
  };
}
