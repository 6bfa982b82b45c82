// ─── Screen: a switch for each kind of notification ──────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { NOTIFICATION_KINDS, type NotificationKind } from '#domain/model/user';
import type { PlanFeature } from '#domain/plan';
import { Page } from '../../components/page/Page';
import { Scroller } from '../../components/page/Scroller';
import { NotifyButton } from '../../components/push/NotifyButton';
import { PushPermissionBanner } from '../../components/push/PushPermissionBanner';
import { LinkRow } from '../../components/ui/LinkRow';
import { Notice } from '../../components/ui/Notice';
import type { RowProps } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAccount } from '../../context/AccountContext';
import { useMyStatus } from '../../hooks/status/useMyStatus';
import { listEntry, unsentOf } from '../../services/data/unsent';
import { setNotificationMuted } from '../../services/session/preferences';
import { useReadinessStore } from '../../stores/readinessStore';
import { showFailure } from '../../stores/toastStore';
import { scheduleText } from '../../utils/scheduleText';
import { untilText } from '../../utils/timeText';

const KINDS: Record<NotificationKind, Pick<RowProps, 'icon' | 'title' | 'detail'>> = {
  missedCall: { icon: 'call-outline', title: 'Missed calls' },
  voicemail: { icon: 'recording-outline', title: 'Voicemail', detail: 'In shared boxes too' },
  fax: { icon: 'print-outline', title: 'Faxes' },
  text: { icon: 'chatbox-outline', title: 'Texts', detail: 'To any number that you answer' },
  chat: { icon: 'chatbubble-outline', title: 'Chat messages' },
  mention: { icon: 'at-outline', title: 'Mentions', detail: 'Of you or one of your teams' },
  meeting: { icon: 'videocam-outline', title: 'Meeting invitations' },
};

const PAID_KINDS: Partial<Record<NotificationKind, PlanFeature>> = {
  text: 'texting',
  meeting: 'conferencing',
};

export function NotificationsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { user, company } = useAccount();
  const { away } = useMyStatus();
  const kinds = NOTIFICATION_KINDS.filter((kind) => {
    const feature = PAID_KINDS[kind];
    return !feature || company[feature];
  });
  const { mutedNotifications: muted, quietHours } = user.preferences;
  const unavailable = useReadinessStore(({ notifications }) => notifications === 'unavailable');

  return (
    <Page title="Notifications">
      <Scroller>
        <PushPermissionBanner />
        {unavailable && (
          <Notice text="These go to your phone. A browser can notify you only of a ringing call." />
        )}
        <NotifyButton />
        {away && (
          <Notice
            icon="airplane"
            text={`You’re away, so alerts are quiet ${untilText(away.until)}.`}
          />
        )}
        <LinkRow
          icon="moon-outline"
          title="Quiet hours"
          detail={quietHours?.on ? `Alerts only: ${scheduleText(quietHours.except)}` : 'Off'}
          unsent={unsentOf(user, 'preferences.quietHours')}
          onPress={() => navigate('QuietHours')}
        />
        <Section title="Tell me about" hint="These apply on all your phones.">
          {kinds.map((kind) => (
            <SwitchRow
              key={kind}
              {...KINDS[kind]}
              on={!muted.includes(kind)}
              unsent={unsentOf(user, listEntry('preferences.mutedNotifications', kind))}
              onChange={(on) => setNotificationMuted(kind, !on).catch(showFailure)}
            />
          ))}
        </Section>
        <Notice
          icon="moon"
          text="Calls ring whatever you choose here. To stop them, turn on Do Not Disturb in My phone."
        />
      </Scroller>
    </Page>
  );
}
