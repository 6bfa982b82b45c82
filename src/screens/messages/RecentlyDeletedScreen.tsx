// ─── Screen: deleted voicemail or faxes, until they are purged ───────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { KEPT_AFTER_DELETION_DAYS } from '#domain/model/voicemail';
import { FaxRow } from '../../components/fax/FaxRow';
import { LiveList } from '../../components/list/LiveList';
import { Page } from '../../components/page/Page';
import type { BlankProps } from '../../components/ui/Blank';
import { VoicemailRow } from '../../components/voicemail/VoicemailRow';
import { useDeletedFaxes } from '../../hooks/fax/useDeletedFaxes';
import { useMyBoxes } from '../../hooks/voicemail/useMyBoxes';
import { useVoicemails } from '../../hooks/voicemail/useVoicemails';
import { useParams } from '../../navigation/useParams';

const NOTHING_DELETED: BlankProps = {
  icon: 'trash-outline',
  title: 'Nothing deleted',
  hint: `What you delete can be restored from here for ${KEPT_AFTER_DELETION_DAYS} days.`,
};

function DeletedVoicemails(): ReactNode {
  const navigation = useNavigation();
  const sharedBoxes = useMyBoxes().rows.filter(({ kind }) => kind === 'shared');
  return (
    <LiveList
      list={useVoicemails({ deleted: true })}
      renderRow={(voicemail) => (
        <VoicemailRow
          voicemail={voicemail}
          boxName={sharedBoxes.find(({ id }) => id === voicemail.boxId)?.name}
          onOpen={() => navigation.navigate('Voicemail', { voicemailId: voicemail.id })}
        />
      )}
      empty={NOTHING_DELETED}
    />
  );
}

function DeletedFaxes(): ReactNode {
  return (
    <LiveList
      list={useDeletedFaxes()}
      renderRow={(fax) => <FaxRow fax={fax} />}
      empty={NOTHING_DELETED}
    />
  );
}

export function RecentlyDeletedScreen(): ReactNode {
  const showsFaxes = useParams<'RecentlyDeleted'>().kind === 'fax';
  return (
    <Page
      title="Recently deleted"
      subtitle={`${showsFaxes ? 'Faxes' : 'Voicemail'}, kept for ${KEPT_AFTER_DELETION_DAYS} days`}
    >
      {showsFaxes ? <DeletedFaxes /> : <DeletedVoicemails />}
    </Page>
  );
}
