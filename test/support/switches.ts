// ─── Test support: restoring the accounts of one switch among several ────────

import './environment';

import { restoreSwitch } from '#functions/src/calls/restoreAccounts';
import { listSwitches } from '#functions/src/switch/directory';

/** The scheduled function would also send the first switch every account of the lane's tests. */
export async function restoreAccountsOf(switchId: string) {
  const switches = await listSwitches();
  await restoreSwitch(
    switches.find(({ id }) => id === switchId)!,
    switches,
  );
}
