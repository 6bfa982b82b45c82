// ─── Push: the screen that each kind of push opens ───────────────────────────

import { StackActions } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

import type { PushTarget } from '#domain/push';
import { navigationRef } from '../../navigation/navigationRef';
import type { StackParams } from '../../navigation/route';

/** A target's other fields are its route's parameters. */
const ROUTES: Record<PushTarget['opens'], keyof StackParams> = {
  call: 'CallDetail',
  ringBack: 'RingBack',
  voicemail: 'Voicemail',
  fax: 'Fax',
  texts: 'TextThread',
  conversation: 'Conversation',
  task: 'Task',
  directChat: 'ChatWith',
  meeting: 'Meeting',
};

export function isOnScreen({ opens, ...params }: PushTarget): boolean {
  const route = navigationRef.getCurrentRoute();
  return (
    route?.name === ROUTES[opens] && shallow<unknown>(route.params, { ...route.params, ...params })
  );
}

export function openTarget({ opens, ...params }: PushTarget): void {
  navigationRef.dispatch(StackActions.push(ROUTES[opens], params));
}
