// ─── Screen: the rotas that the user is on, week by week ─────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Rota } from '#domain/model/rota';
import { ExtensionRow } from '../../components/directory/ExtensionRow';
import { MissingPage } from '../../components/page/MissingPage';
import { Page } from '../../components/page/Page';
import { Scroller } from '../../components/page/Scroller';
import { RotaWeeks } from '../../components/rota/RotaWeeks';
import type { BlankProps } from '../../components/ui/Blank';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { useAccount } from '../../context/AccountContext';
import { useMyRotas } from '../../hooks/rota/useMyRotas';

const TITLE = 'On call';

const ON_NO_ROTA: BlankProps = {
  icon: 'calendar-outline',
  title: 'You’re not on a rota',
  hint: 'An admin can add you to one.',
};

function HowItRings(): ReactNode {
  const { navigate } = useNavigation();
  if (useAccount().user.mobileNumber) {
    return (
      <Notice text="These calls ring the app, even on Do Not Disturb, and then your mobile, where you press 1 to accept." />
    );
  }
  return (
    <Notice
      tone="warning"
      text="These calls ring the app, even on Do Not Disturb. Verify your mobile number to get them without internet too."
      action={{ label: 'Verify', run: () => navigate('MobileNumber') }}
    />
  );
}

function RotaSection({ rota }: { rota: Rota }): ReactNode {
  return (
    <Section
      title={rota.name}
      hint={`Handed over at ${rota.handOverTime}, company time. An admin can swap a week.`}
    >
      <RotaWeeks rota={rota} />
      {rota.backupExtensionIds.map((id, place) => (
        <ExtensionRow key={id} extensionId={id} detail={`Backup ${place + 1}, every week`} />
      ))}
    </Section>
  );
}

export function OnCallScreen(): ReactNode {
  const rotas = useMyRotas();
  if (rotas.rows.length === 0)
    return <MissingPage title={TITLE} status={rotas} empty={ON_NO_ROTA} />;

  return (
    <Page title={TITLE}>
      <Scroller>
        <HowItRings />
        {rotas.rows.map((rota) => (
          <RotaSection key={rota.id} rota={rota} />
        ))}
      </Scroller>
    </Page>
  );
}
