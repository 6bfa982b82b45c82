// ─── Calls: what the pill says of the line and of where calls go ─────────────

import { useMyCallRouting } from '../../hooks/status/useMyCallRouting';
import { useMyStatus } from '../../hooks/status/useMyStatus';
import { deviceChecks } from '../../services/ringCheck/checks';
import { useCallStore } from '../../stores/callStore';
import { useIsOnline } from '../../stores/networkStore';
import { useReadinessStore } from '../../stores/readinessStore';
import type { IconName } from '../../theme/iconName';
import type { Tone } from '../../theme/palettes';

interface LineLook {
  /** In place of the extension's number. */
  status?: string;
  text: string;
  tone: Tone;
  icon: IconName;
  /** The text names something that may keep this device from ringing. */
  isFault?: boolean;
}

const READY: LineLook = { text: 'Ready for calls', tone: 'success', icon: 'checkmark-circle' };
const UNSENT: LineLook = { text: 'Change not sent', tone: 'warning', icon: 'time' };
const CONNECTING: LineLook = {
  text: 'Connecting…',
  tone: 'warning',
  icon: 'ellipsis-horizontal-circle',
};
const DOWN: LineLook = {
  text: 'Can’t take calls',
  tone: 'danger',
  icon: 'alert-circle',
  isFault: true,
};

const DIVERTED = {
  away: { status: 'Away', tone: 'warning', icon: 'airplane' },
  doNotDisturb: { status: 'Do Not Disturb', tone: 'danger', icon: 'moon' },
  rule: { tone: 'accent', icon: 'arrow-redo' },
} as const;

export function useLineLook(): LineLook {
  const routing = useMyCallRouting();
  const { unsent } = useMyStatus();
  const readiness = useReadinessStore();
  const line = useCallStore((state) => state.line);
  const isDown = !useIsOnline() || line === 'down';

  if (unsent.away || unsent.doNotDisturb) return UNSENT;
  if (!isDown && (line !== 'ready' || !routing)) return CONNECTING;
  if (routing && routing.cause !== 'noRule' && routing.to !== 'app') {
    return { ...DIVERTED[routing.cause], text: `Calls go to ${routing.place}` };
  }
  if (isDown) return DOWN;

  const warning = deviceChecks(readiness).find(({ verdict }) => verdict === 'fail')?.warning;
  return warning ? { text: warning, tone: 'warning', icon: 'warning', isFault: true } : READY;
}
