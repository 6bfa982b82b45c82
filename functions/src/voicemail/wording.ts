// ─── Voicemail: how a push and an e-mail describe a message ──────────────────

import { COMPANIES } from '#domain/model/company';
import type { Voicemail, VoicemailBox } from '#domain/model/voicemail';
import { displayNumber } from '#domain/phoneDisplay';
import type { Alert } from '#domain/push';
import { requireRow } from '../core/database';

export async function describeVoicemail(voicemail: Voicemail, box: VoicemailBox): Promise<Alert> {
  const { id, companyId, fromE164, fromName, durationSec, forwarded } = voicemail;
  const { country } = await requireRow('company', COMPANIES, companyId);
  const number = displayNumber(fromE164, country);
  const facts = [
    fromName && number,
    `${durationSec} s`,
    box.kind === 'shared' && `in ${box.name}`,
    forwarded && `forwarded by ${forwarded.by}`,
  ];
  return {
    title: `Voicemail from ${fromName ?? (fromE164 ? number : 'a withheld number')}`,
    body: facts.filter(Boolean).join(' · '),
    target: { opens: 'voicemail', voicemailId: id },
  };
}
