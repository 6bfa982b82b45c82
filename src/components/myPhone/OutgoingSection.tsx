// ─── My phone: the defaults for placing calls ────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { CallMode } from '#domain/model/user';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useCallerIds } from '../../hooks/calls/useCallerIds';
import { useAction } from '../../hooks/data/useAction';
import { callModeOf, chooseCallMode } from '../../services/calling/verifiedMobile';
import { unsentOf } from '../../services/data/unsent';
import { changePreferences } from '../../services/session/preferences';
import { CallerIdSheet } from '../calls/CallerIdSheet';
import { ChoiceRow } from '../ui/ChoiceRow';
import type { Choice } from '../ui/ChoiceSheet';
import { LinkRow } from '../ui/LinkRow';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

const MODES: Choice<CallMode>[] = [
  { value: 'voip', label: 'VoIP', detail: 'Over Wi-Fi or mobile data', icon: 'wifi' },
  {
    value: 'carrier',
    label: 'Carrier',
    detail: 'We ring your mobile, then connect you',
    icon: 'cellular',
  },
];

export function OutgoingSection(): ReactNode {
  const { user, company } = useAccount();
  const { navigate } = useNavigation();
  const callerId = useCallerIds().current;
  const [choosingCallerId, setChoosingCallerId] = useState(false);
  const chooseMode = useAction(chooseCallMode);
  const change = useAction(changePreferences);

  return (
    <Section title="Outgoing calls">
      <LinkRow
        icon="id-card-outline"
        title="Default caller ID"
        detail={callerId ? displayNumber(callerId.e164, company.country) : 'No business number yet'}
        unsent={unsentOf(user, 'preferences.callerId')}
        onPress={() => setChoosingCallerId(true)}
      />
      <CallerIdSheet open={choosingCallerId} onClose={() => setChoosingCallerId(false)} />
      <ChoiceRow
        icon="swap-horizontal"
        title="Default call mode"
        choices={MODES}
        value={callModeOf(user)}
        unsent={unsentOf(user, 'preferences.callMode')}
        onChange={chooseMode.run}
      />
      <LinkRow
        icon="phone-portrait-outline"
        title="Mobile number"
        detail={
          user.mobileNumber
            ? displayNumber(user.mobileNumber, company.country)
            : 'Verify one to use Carrier mode'
        }
        onPress={() => navigate('MobileNumber')}
      />
      {user.mobileNumber !== null && (
        <SwitchRow
          icon="keypad-outline"
          title="Press 1 to connect"
          detail="Keeps your personal voicemail out of business calls"
          on={user.preferences.confirmCallBack}
          unsent={unsentOf(user, 'preferences.confirmCallBack')}
          onChange={(confirmCallBack) => change.run({ confirmCallBack })}
        />
      )}
    </Section>
  );
}
