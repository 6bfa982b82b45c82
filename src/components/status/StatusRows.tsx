// ─── Status: the rows for Away and Do Not Disturb ────────────────────────────

import { useState, type ReactNode } from 'react';

import { useMyStatus } from '../../hooks/status/useMyStatus';
import { LinkRow } from '../ui/LinkRow';
import { SwitchRow } from '../ui/SwitchRow';
import { AwaySheet } from './AwaySheet';
import { DoNotDisturbLengths } from './DoNotDisturbLengths';
import { endText, notAwayText } from './statusText';

export function StatusRows(): ReactNode {
  const { away, booked, doNotDisturb, unsent, change } = useMyStatus();
  const [isAwayOpen, setAwayOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon="airplane-outline"
        title="Away"
        detail={away ? `On ${endText(away)}` : notAwayText(booked)}
        unsent={unsent.away}
        onPress={() => setAwayOpen(true)}
      />
      {isAwayOpen && <AwaySheet onClose={() => setAwayOpen(false)} />}
      {!away && (
        <SwitchRow
          icon="moon-outline"
          title="Do Not Disturb"
          detail={doNotDisturb ? `On ${endText(doNotDisturb)}` : 'Send every call to voicemail'}
          on={doNotDisturb !== undefined}
          unsent={unsent.doNotDisturb}
          onChange={(on) => change({ doNotDisturb: on })}
        />
      )}
      {!away && doNotDisturb && <DoNotDisturbLengths />}
    </>
  );
}
