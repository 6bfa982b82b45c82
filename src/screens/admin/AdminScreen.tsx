// ─── Screen: Admin ───────────────────────────────────────────────────────────

import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { PlanFeature } from '#domain/plan';
import { Checklist } from '../../components/admin/Checklist';
import { DeadEnds } from '../../components/admin/DeadEnds';
import { EmergencyWarning } from '../../components/admin/EmergencyWarning';
import { CloseNowRow } from '../../components/admin/hours/CloseNowRow';
import { SUBJECT_ICONS } from '../../components/admin/subjectIcons';
import { Page } from '../../components/page/Page';
import { Scroller } from '../../components/page/Scroller';
import { LinkRow } from '../../components/ui/LinkRow';
import { Section } from '../../components/ui/Section';
import { useAccount } from '../../context/AccountContext';
import type { AdminDoor } from '../../navigation/route';
import type { IconName } from '../../theme/iconName';

interface Door {
  to: AdminDoor;
  icon: IconName;
  title: string;
  detail: string;
  needs?: PlanFeature;
}

const SECTIONS: Record<string, Door[]> = {
  'How it’s going': [
    {
      to: 'AdminReports',
      icon: 'bar-chart-outline',
      title: 'Reports',
      detail: 'Who called, and who got through',
    },
    {
      to: 'AdminCallLog',
      icon: 'list-outline',
      title: 'Call log',
      detail: 'Every call in the company',
    },
  ],
  'Your team': [
    {
      to: 'AdminPeople',
      icon: SUBJECT_ICONS.person,
      title: 'People',
      detail: 'Invite, import or remove colleagues',
    },
    {
      to: 'AdminExtensions',
      icon: SUBJECT_ICONS.extension,
      title: 'Extensions',
      detail: 'The short numbers that ring each person',
    },
  ],
  'Incoming calls': [
    {
      to: 'AdminNumbers',
      icon: SUBJECT_ICONS.number,
      title: 'Phone numbers',
      detail: 'What customers dial, and where it goes',
    },
    {
      to: 'AdminOpeningHours',
      icon: 'storefront-outline',
      title: 'Opening hours',
      detail: 'When you’re open, and your holidays',
    },
    {
      to: 'AdminReceptionists',
      icon: SUBJECT_ICONS.receptionist,
      title: 'Receptionists',
      detail: 'A welcome, and a “Press 1” menu',
    },
    {
      to: 'AdminQueues',
      icon: SUBJECT_ICONS.queue,
      title: 'Queues',
      detail: 'Ring a whole team while callers hold',
    },
    {
      to: 'AdminRotas',
      icon: SUBJECT_ICONS.rota,
      title: 'On-call rotas',
      detail: 'Who takes urgent calls each week',
    },
    {
      to: 'AdminBoxes',
      icon: SUBJECT_ICONS.voicemailBox,
      title: 'Voicemail boxes',
      detail: 'Messages that a team shares',
    },
    {
      to: 'AdminTryCall',
      icon: 'flask-outline',
      title: 'Try a call',
      detail: 'See where it would go, ringing nobody',
    },
  ],
  'What callers hear': [
    {
      to: 'AdminGreetings',
      icon: SUBJECT_ICONS.greeting,
      title: 'Greetings',
      detail: 'Welcomes in your own voice',
    },
    {
      to: 'AdminHoldMusic',
      icon: SUBJECT_ICONS.music,
      title: 'Hold music',
      detail: 'What plays while they wait',
    },
  ],
  Company: [
    {
      to: 'AdminCompany',
      icon: SUBJECT_ICONS.company,
      title: 'Company details',
      detail: 'Name and time zone',
    },
    {
      to: 'AdminUsage',
      icon: 'speedometer-outline',
      title: 'Usage',
      detail: 'What you used in each month',
    },
    {
      to: 'AdminDestinations',
      icon: 'globe-outline',
      title: 'Allowed destinations',
      detail: 'Where your team may call, and how often',
    },
    {
      to: 'AdminEmergency',
      icon: SUBJECT_ICONS.emergency,
      title: 'Emergency calls',
      detail: 'The number and address that desk phones give',
    },
    {
      to: 'AdminRecording',
      icon: SUBJECT_ICONS.recording,
      title: 'Call recording',
      detail: 'Which calls are recorded, and for how long',
      needs: 'recording',
    },
    {
      to: 'AdminSupportDesk',
      icon: SUBJECT_ICONS.supportDesk,
      title: 'Support desk',
      detail: 'Who your team asks for help',
    },
    {
      to: 'AdminChanges',
      icon: 'time-outline',
      title: 'Change log',
      detail: 'Who changed what, and when',
    },
  ],
};

export function AdminScreen(): ReactNode {
  const { company } = useAccount();
  const { dispatch } = useNavigation();
  return (
    <Page title="Admin" subtitle={company.name}>
      <Scroller>
        <EmergencyWarning />
        <DeadEnds />
        <Checklist />
        <CloseNowRow />
        {Object.entries(SECTIONS).map(([title, doors]) => (
          <Section key={title} title={title}>
            {doors.map(
              ({ to, needs, ...door }) =>
                (!needs || company[needs]) && (
                  <LinkRow
                    key={to}
                    {...door}
                    opens={to}
                    onPress={() => dispatch(CommonActions.navigate(to))}
                  />
                ),
            )}
          </Section>
        ))}
      </Scroller>
    </Page>
  );
}
