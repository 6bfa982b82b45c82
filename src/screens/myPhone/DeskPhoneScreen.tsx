// ─── Screen: linking a desk phone ────────────────────────────────────────────

import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';

import type { DeskLogin, DeskServers } from '#domain/api/calls';
import { FEATURE_CODES } from '#domain/featureCodes';
import { Page } from '../../components/page/Page';
import { Scroller } from '../../components/page/Scroller';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { RoundButton } from '../../components/ui/RoundButton';
import { Row } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { Words } from '../../components/ui/Words';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { useDeskPhoneStatus } from '../../hooks/myPhone/useDeskPhoneStatus';
import { perform } from '../../services/server';
import { askUser } from '../../stores/questionStore';
import { showDone } from '../../stores/toastStore';

const STATUS_ROWS = {
  online: {
    icon: 'checkmark-circle',
    tone: 'success',
    title: 'Connected',
    detail: 'It rings as your answering rules say.',
  },
  offline: {
    icon: 'time-outline',
    tone: 'warning',
    title: 'Waiting for the phone',
    detail:
      'Check that it’s switched on and has its details. If you’ve lost them, unlink it and link it again.',
  },
  unknown: { icon: 'ellipsis-horizontal', title: 'Linked', detail: 'Checking its connection…' },
} as const;

const DESK_CODES = Object.values(FEATURE_CODES).flatMap(({ onDesk }) => onDesk ?? []);

function LoginRow({ name, value }: { name: string; value: string }): ReactNode {
  const copy = useAction(() => setStringAsync(value).then(() => showDone(`${name} copied`)));
  return (
    <Row
      title={name}
      detail={
        <Words selectable testID={name}>
          {value}
        </Words>
      }
      actions={
        <RoundButton icon="copy-outline" label={`Copy ${name.toLowerCase()}`} onPress={copy.run} />
      }
    />
  );
}

function ServerRows({ servers }: { servers: DeskServers }): ReactNode {
  const { sipHost, transport, backup } = servers;
  return (
    <>
      <LoginRow name="Server" value={sipHost} />
      {backup && <LoginRow name="Backup server" value={backup.sipHost} />}
      <LoginRow name="Transport" value={transport} />
      {backup && backup.transport !== transport && (
        <LoginRow name="Backup’s transport" value={backup.transport} />
      )}
    </>
  );
}

export function DeskPhoneScreen(): ReactNode {
  const { company } = useAccount();
  const { status, servers } = useDeskPhoneStatus();
  const [login, setLogin] = useState<DeskLogin | null>(null);

  const link = useAction(() => perform('linkDeskPhone', {}).then(setLogin));
  const unlink = useAction(async () => {
    const agreed = await askUser({
      title: 'Unlink your desk phone?',
      detail: 'It stops ringing and can no longer make calls.',
      confirmLabel: 'Unlink',
      destructive: true,
    });
    if (!agreed) return;
    await perform('unlinkDeskPhone', {});
    setLogin(null);
  });

  if (status === 'unlinked') {
    return (
      <Page
        title="Desk phone"
        footer={
          <Button icon="link" label="Link a desk phone" busy={link.busy} onPress={link.run} />
        }
      >
        <Scroller>
          <Blank
            icon="call-outline"
            title="No desk phone linked"
            hint="Link any SIP phone to take your calls at your desk, and move them to this app as you leave."
          />
        </Scroller>
      </Page>
    );
  }
  return (
    <Page
      title="Desk phone"
      footer={
        <Button
          look="caution"
          icon="unlink"
          label="Unlink desk phone"
          busy={unlink.busy}
          onPress={unlink.run}
        />
      }
    >
      <Scroller>
        <Row {...STATUS_ROWS[status]} />
        {login && (
          <Section
            title="SIP details"
            hint="Enter these in the phone’s account settings now. They’re shown only this once."
          >
            <ServerRows servers={login} />
            <LoginRow name="User name" value={login.account} />
            <LoginRow name="Password" value={login.password} />
          </Section>
        )}
        {!login && servers && (
          <Section title="Its servers" hint="Check that the phone’s account settings have these.">
            <ServerRows servers={servers} />
          </Section>
        )}
        <Section
          title="Codes to dial on it"
          hint="Its lamp shows a new voicemail. If you have set a PIN, it’s asked for."
        >
          {DESK_CODES.filter(({ needs }) => !needs || company[needs]).map(({ dial, does }) => (
            <Row key={dial} title={dial} detail={`${does}.`} />
          ))}
        </Section>
      </Scroller>
    </Page>
  );
}
