// ─── Screen: the company's hold music ────────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { companyScope } from '#domain/mediaKeys';
import { EXPLANATIONS } from '../../../components/admin/explanations';
import { ListPage } from '../../../components/admin/ListPage';
import { SUBJECT_ICONS } from '../../../components/admin/subjectIcons';
import { ClipSheet } from '../../../components/audio/ClipSheet';
import { PlayButton } from '../../../components/audio/PlayButton';
import { Row } from '../../../components/ui/Row';
import { useAccount } from '../../../context/AccountContext';
import { useHoldMusic } from '../../../hooks/admin/useSetUpLists';
import { perform } from '../../../services/server';
import { lengthInUnits } from '../../../utils/timeText';

export function HoldMusicScreen(): ReactNode {
  const { company } = useAccount();
  const { navigate } = useNavigation();
  const [search, setSearch] = useState('');
  const [newId, setNewId] = useState<string | null>(null);
  const tracks = useHoldMusic(search);

  return (
    <>
      <ListPage
        title="Hold music"
        list={tracks}
        search={search}
        onSearch={setSearch}
        empty={EXPLANATIONS.music}
        add={{ label: 'Add music', run: () => setNewId(randomUUID()) }}
        renderRow={(track) => {
          const playing = track.id === company.defaultMusicOnHoldId;
          return (
            <Row
              icon={SUBJECT_ICONS.music}
              title={track.name}
              detail={`${playing ? 'Callers hear this' : 'Not in use'} · ${lengthInUnits(track.durationSec)}`}
              highlighted={playing}
              actions={<PlayButton clip={track} name={track.name} />}
              opens={track.id}
              onPress={() => navigate('AdminTrack', { id: track.id })}
            />
          );
        }}
      />
      <ClipSheet
        open={newId !== null}
        title="New hold music"
        onClose={() => setNewId(null)}
        scope={companyScope(company.id)}
        hint="Choose music that you’re licensed to play. Callers hear it from now on, over and over."
        suggestedName="Hold music"
        onSave={async ({ name, ...clip }) =>
          newId && perform('saveHoldMusic', { id: newId, name, clip, playing: true })
        }
      />
    </>
  );
}
