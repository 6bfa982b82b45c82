// ─── Screen: Settings > My phone ─────────────────────────────────────────────

import { useLinkTo, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Extension } from '#domain/model/extension';
import { OutgoingSection } from '../../components/myPhone/OutgoingSection';
import { Page } from '../../components/page/Page';
import { Scroller } from '../../components/page/Scroller';
import { AlertsAndHelpRows } from '../../components/settings/AlertsAndHelpRows';
import { StatusRows } from '../../components/status/StatusRows';
import { LinkRow } from '../../components/ui/LinkRow';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAccount } from '../../context/AccountContext';
import { useQueues } from '../../hooks/admin/useSetUpLists';
import { useCallHandling } from '../../hooks/myPhone/useCallHandling';
import { useMyRotas } from '../../hooks/rota/useMyRotas';
import { countText } from '../../utils/countText';

function IncomingSection({ extension }: { extension: Extension }): ReactNode {
  const { navigate } = useNavigation();
  const blocked = useAccount().user.preferences.blockedNumbers.length;
  const screening = useCallHandling('screeningOn');
  const queueCalls = useCallHandling('takesQueueCalls');
  const rotas = useMyRotas().rows;
  const ownQueues = useQueues().rows.filter((queue) =>
    queue.memberExtensionIds.includes(extension.id),
  );

  return (
    <Section title="Incoming calls">
      <LinkRow
        icon="git-branch-outline"
        title="Answering rules"
        detail="Where calls go, by day and time"
        onPress={() => navigate('AnsweringRules', { extensionId: extension.id })}
      />
      <StatusRows />
      <SwitchRow
        icon="shield-checkmark-outline"
        title="Call screening"
        detail="Unknown callers say their name first"
        {...screening}
      />
      {ownQueues.length > 0 && (
        <SwitchRow
          icon="people-outline"
          title="Take queue calls"
          detail={ownQueues.map(({ name }) => name).join(', ')}
          {...queueCalls}
        />
      )}
      {rotas.length > 0 && (
        <LinkRow
          icon="calendar-outline"
          title="On call"
          detail={rotas.map(({ name }) => name).join(', ')}
          onPress={() => navigate('OnCall')}
        />
      )}
      <LinkRow
        icon="ban-outline"
        title="Blocked numbers"
        detail={blocked > 0 ? countText(blocked, 'number') : 'None'}
        onPress={() => navigate('BlockedNumbers')}
      />
      <LinkRow
        icon="call-outline"
        title="Desk phone"
        detail={extension.deskDeviceId ? 'Linked' : 'Not linked'}
        onPress={() => navigate('DeskPhone')}
      />
    </Section>
  );
}

export function MyPhoneScreen(): ReactNode {
  const { extension } = useAccount();
  const openLink = useLinkTo();
  return (
    <Page title="My phone">
      <Scroller>
        {extension && <IncomingSection extension={extension} />}
        <Section title="Voicemail">
          <LinkRow
            icon="mic-outline"
            title="Greetings"
            detail="Record or upload what callers hear"
            onPress={() => openLink('/my-phone/greetings')}
          />
          <LinkRow
            icon="keypad-outline"
            title="PIN and forwarding"
            detail="Listen from any phone, or by e-mail"
            onPress={() => openLink('/my-phone/voicemail')}
          />
        </Section>
        <OutgoingSection />
        <Section title="More">
          <AlertsAndHelpRows />
        </Section>
      </Scroller>
    </Page>
  );
}
