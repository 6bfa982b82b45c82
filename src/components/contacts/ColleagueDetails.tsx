// ─── Component: a colleague, and the ways to reach them ──────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { directChatId } from '#domain/chat/conversations';
import type { Extension } from '#domain/model/extension';
import { displayNumber } from '#domain/phoneDisplay';
import { directNumbers } from '#domain/queries/directory';
import { useAccount } from '../../context/AccountContext';
import { useLiveList } from '../../hooks/data/useLiveList';
import { useCoverOf } from '../../hooks/status/useCover';
import { placeCall } from '../../services/calling/placeCall';
import { meetNow } from '../../services/meetings/meetNow';
import { showFailure } from '../../stores/toastStore';
import type { IconName } from '../../theme/iconName';
import { SPACE } from '../../theme/metrics';
import { CoverNotice } from '../status/CoverNotice';
import { RoundButton } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';
import { NumberRow } from './NumberRow';
import { PresenceAvatar, PresenceLine } from './Presence';

interface Way {
  icon: IconName;
  label: string;
  run(): unknown;
}

function useWaysToReach({ number, userId }: Extension): Way[] {
  const { user, company } = useAccount();
  const navigation = useNavigation();
  const call: Way = { icon: 'call', label: 'Call', run: () => placeCall(number) };
  if (!userId) return [call];
  if (userId === user.id) return [];

  const chat = { conversationId: directChatId(user.id, userId) };
  const meet: Way = {
    icon: 'videocam',
    label: 'Meet',
    run: () => meetNow({ inviteeIds: [userId] }).catch(showFailure),
  };
  return [
    call,
    { icon: 'chatbubble', label: 'Chat', run: () => navigation.navigate('Conversation', chat) },
    ...(company.conferencing ? [meet] : []),
  ];
}

export function ColleagueDetails({
  extension,
  onReached,
}: {
  extension: Extension;
  onReached?(): void;
}): ReactNode {
  const { company } = useAccount();
  const ways = useWaysToReach(extension);
  const cover = useCoverOf(extension);
  const lines = useLiveList(directNumbers(company.id, extension.id)).rows;

  function choose(run: Way['run']): void {
    onReached?.();
    run();
  }

  return (
    <>
      <Stack centred gap="row">
        <PresenceAvatar extension={extension} size={76} />
        <PresenceLine extension={extension} />
      </Stack>
      {cover && <CoverNotice cover={cover} />}
      <Stack across centred gap="xl" style={styles.ways}>
        {ways.map(({ run, ...way }) => (
          <RoundButton
            key={way.label}
            {...way}
            fill="brand"
            size={60}
            captioned
            onPress={() => choose(run)}
          />
        ))}
      </Stack>
      {lines.map(({ e164, label }) => (
        <NumberRow
          key={e164}
          number={displayNumber(e164, company.country)}
          label={label || 'Direct line'}
          onCalled={onReached}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ ways: { paddingVertical: SPACE.sm } });
