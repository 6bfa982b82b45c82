// ─── Hook: one extension of the company ──────────────────────────────────────

import { extensionsOf, type Extension } from '#domain/model/extension';
import { useAccount } from '../../context/AccountContext';
import { useLiveDocument, type LiveRow } from '../data/useLiveDocument';

export function useExtension(extensionId: string | null | undefined): LiveRow<Extension> {
  return useLiveDocument(extensionsOf(useAccount().company.id), extensionId);
}
