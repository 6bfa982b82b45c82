// ─── Transcripts: giving a stored voicemail its words ────────────────────────

import { secondsInMinute } from 'date-fns/constants';

import { voicemailKeysFor } from '#domain/history/voicemailKeys';
import { COMPANIES } from '#domain/model/company';
import type { TranscriptRequest } from '#domain/model/transcriptRequest';
import { voicemailsOf } from '#domain/model/voicemail';
import { samplesOf } from '../audio/clips';
import { withinAllowances } from '../core/allowances';
import { database, findRow, refTo } from '../core/database';
import { getObject } from '../media/objectStore';
import { runTranscriber } from './runTranscriber';
import { withNumbersAsDigits } from './spokenNumbers';

function storeTranscript({ id, companyId }: TranscriptRequest, transcript: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const voicemail = await findRow(voicemailsOf(companyId), id, transaction);
    if (!voicemail) return;
    const searchKeys = voicemailKeysFor({ ...voicemail, transcript });
    transaction.update(refTo(voicemailsOf(companyId), id), { transcript, searchKeys });
  });
}

/** Safe to repeat. `folder` is where the build put the transcriber. */
export async function addTranscript(request: TranscriptRequest, folder: string): Promise<void> {
  const [company, voicemail] = await Promise.all([
    findRow(COMPANIES, request.companyId),
    findRow(voicemailsOf(request.companyId), request.id),
  ]);
  if (!company?.transcripts || !voicemail || voicemail.transcript) return;

  const clip = samplesOf(await getObject(voicemail.mediaKey));
  const amount = Math.ceil(voicemail.durationSec / secondsInMinute);
  const [words] = await withinAllowances(company, [{ ceiling: 'transcriptMinutes', amount }], () =>
    runTranscriber([clip], folder),
  );
  if (words) await storeTranscript(request, withNumbersAsDigits(words, company.country));
}
