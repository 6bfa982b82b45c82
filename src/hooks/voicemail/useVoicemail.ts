// ─── Hook: one voicemail ─────────────────────────────────────────────────────

import { voicemailsOf, type Voicemail } from '#domain/model/voicemail';
import { useAccount } from '../../context/AccountContext';
import { useLiveDocument, type LiveRow } from '../data/useLiveDocument';
import { useVoicemails } from './useVoicemails';

/** The list's copy comes first, so that a message opens at once, and offline. */
export function useVoicemail(id: string): LiveRow<Voicemail> {
  const document = useLiveDocument(voicemailsOf(useAccount().company.id), id);
  const listed = useVoicemails().rows.find((voicemail) => voicemail.id === id);
  return { ...document, row: listed ?? document.row };
}
