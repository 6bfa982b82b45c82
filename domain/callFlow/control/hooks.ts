// ─── Call control: where it joins the call flow ──────────────────────────────

import type { Behaviours, Flow } from '../flow';
import type { ControlActivity } from './activity';

export const CONTROL_BEHAVIOURS: Behaviours<ControlActivity['kind']> = {};

/** Runs after every event and command, before the call's records are derived. */
export async function settleControl(_flow: Flow): Promise<void> {}
