// ─── Screen: one voicemail ───────────────────────────────────────────────────

import type { ReactNode } from 'react';

import { Pending } from '../../components/list/Pending';
import { Page } from '../../components/page/Page';
import { VoicemailDetail } from '../../components/voicemail/VoicemailDetail';
import { useVoicemail } from '../../hooks/voicemail/useVoicemail';
import { useParams } from '../../navigation/useParams';

export function VoicemailScreen(): ReactNode {
  const { row, ...status } = useVoicemail(useParams<'Voicemail'>().voicemailId);
  return (
    <Page title="Voicemail">
      {row ? (
        <VoicemailDetail voicemail={row} />
      ) : (
        <Pending
          status={status}
          empty={{
            icon: 'recording-outline',
            title: 'This message has gone',
            hint: 'It was deleted. Your other messages are in the Messages tab.',
          }}
        />
      )}
    </Page>
  );
}
