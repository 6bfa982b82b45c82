// ─── Push: the screen that each kind of push opens ───────────────────────────

import { StackActions } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

import type { PushTarget } from '#domain/push';
import { navigationRef } from '../../navigation/navigationRef';
import { MEMBER_ROUTES } from '../../navigation/routeTable';

/** A target's other field is the parameter in its path. */
const PATHS: Record<PushTarget['opens'], string> = {
  call: 'call/:callLogId',
  voicemail: 'voicemail/:voicemailId',
  fax: 'fax/:faxId',
  conversation: 'chat/:conversationId',
  directChat: 'chat-with/:userId',
  meeting: 'meeting/:meetingId',
};

function routeNameFor(opens: PushTarget['opens']): string | undefined {
  return Object.keys(MEMBER_ROUTES).find((name) => MEMBER_ROUTES[name]?.path === PATHS[opens]);
}

export function isOnScreen({ opens, ...params }: PushTarget): boolean {
  const route = navigationRef.getCurrentRoute();
  return route?.name === routeNameFor(opens) && shallow<unknown>(route?.params, params);
}

export function openTarget({ opens, ...params }: PushTarget): void {
  const name = routeNameFor(opens);
  if (name) navigationRef.dispatch(StackActions.push(name, params));
}
