// ─── Call: the one thing that the user most needs to know ────────────────────

import type { ReactNode } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { moveToCarrier } from '../../services/calling/callCommands';
import { isLive, type Call } from '../../services/calling/machine/call';
import { keysText } from '../../utils/postDial';
import { Notice } from '../ui/Notice';

function isStruggling({ link }: Call): boolean {
  return link === 'poor' || link === 'reconnecting';
}

export function hasNotice(call: Call): boolean {
  return isLive(call) && (isStruggling(call) || call.mode === 'carrier' || !!call.server?.notice);
}

function carrierAdvice({ phase, postDial }: Call, mustConfirm: boolean): string {
  if (phase !== 'connected') {
    return `Answer when your mobile rings${mustConfirm ? ', then press 1' : ''}.`;
  }
  if (postDial) return `When asked, key in ${keysText(postDial)} on your phone’s own call screen.`;
  return 'Mute, speaker and keypad are on your phone’s own call screen.';
}

export function CallNotice({ call }: { call: Call }): ReactNode {
  const { confirmCallBack } = useAccount().user.preferences;
  const move = useAction(() => moveToCarrier(call));

  if (!hasNotice(call)) return null;
  if (isStruggling(call)) {
    return (
      <Notice
        tone="warning"
        text="Your data connection is weak."
        action={{ label: 'Use Carrier', run: move.run }}
      />
    );
  }
  if (call.server?.notice) return <Notice tone="warning" text={call.server.notice} />;
  return <Notice text={carrierAdvice(call, confirmCallBack)} />;
}
