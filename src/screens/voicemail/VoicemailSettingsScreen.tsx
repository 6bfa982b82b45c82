// ─── Screen: greeting, PIN and e-mail forwarding for each box ────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PIN_LOCK_OUT } from '#domain/model/voicemail';
import { Pending } from '../../components/list/Pending';
import { Page } from '../../components/page/Page';
import { Scroller } from '../../components/page/Scroller';
import { LinkRow } from '../../components/ui/LinkRow';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { BoxSettingsRows } from '../../components/voicemail/BoxSettingsRows';
import { useMyGreetings } from '../../hooks/greetings/useMyGreetings';
import { boxLabel, useMyBoxes } from '../../hooks/voicemail/useMyBoxes';

const PIN_HELP =
  'With a PIN you can hear messages from any phone: call the box and press ✱ during its greeting. ' +
  `${PIN_LOCK_OUT.misses} wrong tries lock it for up to ${PIN_LOCK_OUT.minutes} minutes.`;

export function VoicemailSettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const boxes = useMyBoxes();
  const { chosenName, unsentChoice } = useMyGreetings();

  return (
    <Page title="Voicemail settings">
      {boxes.rows.length === 0 ? (
        <Pending
          status={boxes}
          empty={{
            icon: 'recording-outline',
            title: 'You have no voicemail box',
            hint: 'Ask your admin to give you one.',
          }}
        />
      ) : (
        <Scroller>
          {boxes.rows.map((box) => (
            <Section key={box.id} title={boxLabel(box)}>
              {box.kind === 'personal' && (
                <LinkRow
                  icon="mic-outline"
                  title="Greeting"
                  detail={chosenName}
                  unsent={unsentChoice}
                  onPress={() => navigation.navigate('MyGreetings')}
                />
              )}
              <BoxSettingsRows box={box} />
            </Section>
          ))}
          <Notice text={PIN_HELP} />
        </Scroller>
      )}
    </Page>
  );
}
