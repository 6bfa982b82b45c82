// ─── Component: the Voicemail segment of Messages ────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { searchedVoicemails } from '#domain/history/searchedLists';
import { useAccount } from '../../context/AccountContext';
import { useMyBoxes } from '../../hooks/voicemail/useMyBoxes';
import { useVoicemails } from '../../hooks/voicemail/useVoicemails';
import { PartyList } from '../list/PartyList';
import { BoxFilter } from './BoxFilter';
import { VoicemailRow } from './VoicemailRow';

export function VoicemailList(): ReactNode {
  const navigation = useNavigation();
  const { company } = useAccount();
  const boxes = useMyBoxes().rows;
  const sharedBoxes = boxes.filter(({ kind }) => kind === 'shared');
  const [wantedBoxId, setWantedBoxId] = useState<string>();
  // An admin may take the user out of the box that they are looking at.
  const boxId = boxes.find(({ id }) => id === wantedBoxId)?.id;
  const voicemails = useVoicemails({ boxId });

  return (
    <PartyList
      searched={searchedVoicemails(company.id, boxId ? [boxId] : boxes.map(({ id }) => id))}
      searchLabel={company.transcripts ? 'Search by caller or words' : undefined}
      filter={
        sharedBoxes.length > 0 && (
          <BoxFilter boxes={boxes} boxId={boxId} onChange={setWantedBoxId} />
        )
      }
      list={voicemails}
      renderRow={(voicemail) => (
        <VoicemailRow
          voicemail={voicemail}
          boxName={sharedBoxes.find(({ id }) => id === voicemail.boxId)?.name}
          onOpen={() => navigation.navigate('Voicemail', { voicemailId: voicemail.id })}
        />
      )}
      empty={{
        icon: 'recording-outline',
        title: 'No voicemail',
        hint: 'When a caller leaves a message, it will be here.',
        action: {
          label: 'Set up voicemail',
          run: () => navigation.navigate('VoicemailSettings'),
        },
      }}
    />
  );
}
