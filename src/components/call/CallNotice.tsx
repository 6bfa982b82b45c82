// ─── Call: the one thing that the user most needs to know ────────────────────

import type { ReactNode } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { moveToCarrier } from '../../services/calling/callCommands';
import { isLive, type Call } from '../../services/calling/machine/call';
import { keysText } from '../../utils/postDial';
import { Notice } from '../ui/Notice';

const MOVING_TO = { desk: 'desk phone', mobile: 'mobile' };

function isStruggling({ link }: Call): boolean {
  return link === 'poor' || link === 'reconnecting';
}

export function hasNotice(call: Call): boolean {
  const { mode, server } = call;
  const hasNews = Boolean(server?.notice ?? server?.movingTo);
  return isLive(call) && (isStruggling(call) || mode === 'carrier' || hasNews);
}

function carrierAdvice({ phase, postDial, pendingKeys }: Call, mustConfirm: boolean): string {
  if (phase === 'dialling') {
    return `Answer when your mobile rings${mustConfirm ? ', then press 1' : ''}.`;
  }
  const keys = pendingKeys?.keys ?? postDial;
  if (keys) return `When asked, key in ${keysText(keys)} on your phone’s own call screen.`;
  return 'Mute, speaker and keypad are on your phone’s own call screen.';
}

export function CallNotice({ call }: { call: Call }): ReactNode {
  const { confirmCallBack } = useAccount().user.preferences;
  const move = useAction(() => moveToCarrier(call));
  const { movingTo, notice } = call.server ?? {};

  if (!hasNotice(call)) return null;
  if (call.hangUpRequest === 'failing') {
    return (
      <Notice
        tone="danger"
        text="Can’t reach Dialfinch, so the call may still be on. End it on your phone’s own call screen."
      />
    );
  }
  if (movingTo) {
    return <Notice text={`Ringing your ${MOVING_TO[movingTo]}. Answer it to carry on there.`} />;
  }
  if (isStruggling(call)) {
    return (
      <Notice
        tone="warning"
        text="Your data connection is weak."
        action={{ label: 'Use Carrier', run: move.run }}
      />
    );
  }
  if (notice) return <Notice tone="warning" text={notice} />;
  return <Notice text={carrierAdvice(call, confirmCallBack)} />;
}
