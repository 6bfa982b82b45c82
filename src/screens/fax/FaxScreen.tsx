// ─── Screen: one fax, with its status and pages ──────────────────────────────

import { useEffect, useState, type ReactNode } from 'react';

import { displayNumber } from '#domain/phoneDisplay';
import { SaveCustomerButton } from '../../components/customers/SaveCustomerButton';
import { FaxActions } from '../../components/fax/FaxActions';
import { FaxPreview } from '../../components/fax/FaxPreview';
import { FaxStatusCard } from '../../components/fax/FaxStatusCard';
import { UnsentFaxActions } from '../../components/fax/UnsentFaxActions';
import { UnsentFaxContents } from '../../components/fax/UnsentFaxContents';
import { HistoryButton } from '../../components/history/HistoryButton';
import { DeletedNotice } from '../../components/messages/Restoring';
import { MissingPage, wasDeleted } from '../../components/page/MissingPage';
import { Page } from '../../components/page/Page';
import { Stack } from '../../components/ui/Stack';
import { useAccount } from '../../context/AccountContext';
import { useKnownName } from '../../hooks/contacts/usePartyName';
import { useFax } from '../../hooks/fax/useFax';
import { useParams } from '../../navigation/useParams';
import { downloadPdf } from '../../services/fax/downloadPdf';
import { markFax, restoreFax } from '../../services/fax/faxActions';
import type { ShownFax } from '../../services/fax/shownFax';
import { showFailure } from '../../stores/toastStore';

function FaxDetail({ fax }: { fax: ShownFax }): ReactNode {
  const { draft, mediaKey } = fax;
  const number = displayNumber(fax.remoteE164, useAccount().company.country);
  const name = useKnownName(fax.remoteE164);
  const [expanded, setExpanded] = useState(false);

  const [asOpened] = useState(fax);
  useEffect(() => {
    if (!asOpened.read) markFax(asOpened, { read: true }).catch(showFailure);
  }, [asOpened]);

  const actions = draft ? <UnsentFaxActions fax={fax} draft={draft} /> : <FaxActions fax={fax} />;
  return (
    <Page
      title={`${fax.direction === 'out' ? 'Fax to' : 'Fax from'} ${name ?? number}`}
      subtitle={name ? number : undefined}
      crowded
      actions={
        <>
          <SaveCustomerButton round number={fax.remoteE164} />
          <HistoryButton round number={fax.remoteE164} />
        </>
      }
      controls={fax.deleted && !expanded && <DeletedNotice onRestore={() => restoreFax(fax)} />}
      footer={!expanded && actions}
    >
      {!expanded && <FaxStatusCard fax={fax} />}
      <Stack grow>
        {draft && <UnsentFaxContents draft={draft} />}
        {mediaKey !== null && (
          <FaxPreview
            source={{
              key: mediaKey,
              load: async () => ({ pages: fax.pages, pdfBase64: await downloadPdf(mediaKey) }),
            }}
            expanded={expanded}
            onExpand={setExpanded}
          />
        )}
      </Stack>
    </Page>
  );
}

export function FaxScreen(): ReactNode {
  const { row: fax, ...status } = useFax(useParams<'Fax'>().faxId);
  if (fax) return <FaxDetail key={fax.id} fax={fax} />;

  return <MissingPage title="Fax" status={status} empty={wasDeleted('fax')} />;
}
