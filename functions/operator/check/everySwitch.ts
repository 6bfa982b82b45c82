// ─── Check: the same checks for each switch ──────────────────────────────────

import { FIRST_SWITCH, type Switch } from '#domain/model/switch';
import type { Check, SwitchCheck } from './probe';
import { clockCheck, controlCheck, eventsCheck, modulesCheck } from './switch';
import { linksCheck, nameCheck } from './switchLinks';
import { sipCheck, socketCheck } from './switchPorts';
import { trunkCheck } from './trunk';

/** Any switch but the first has its addresses from the options of `add-switch`. */
function namingOptions(advice: string): string {
  return advice
    .replace('SWITCH_CONTROL_URL', '--control-url')
    .replace('SWITCH_SOCKET_URL', '--socket-url')
    .replace('SWITCH_SIP_HOST', '--sip-host');
}

export function checksOf(target: Switch, switches: Switch[]): Check[] {
  const others = switches.filter(({ id }) => id !== target.id);
  const aimed = ({ service, advice, run }: SwitchCheck): Check => ({
    service: others.length > 0 ? `${service} (${target.id})` : service,
    advice: target.id === FIRST_SWITCH ? advice : namingOptions(advice),
    run: () => run(target, others),
  });
  const control = aimed(controlCheck);
  const throughControl = (check: SwitchCheck): Check => ({ ...aimed(check), needs: control });

  return [
    control,
    ...[modulesCheck, clockCheck, eventsCheck].map(throughControl),
    ...[socketCheck, sipCheck].map(aimed),
    throughControl(trunkCheck),
    ...(others.length > 0 ? [nameCheck, linksCheck].map(throughControl) : []),
  ];
}
