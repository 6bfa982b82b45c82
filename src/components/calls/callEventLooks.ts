// ─── Calls: the icon and colour of each step in a call’s timeline ────────────

import type { CallEvent, CallEventType } from '#domain/model/callEvent';
import type { IconName } from '../../theme/iconName';
import type { Tone } from '../../theme/palettes';

interface Look {
  icon: IconName;
  tone: Tone;
}

const PLAIN: Look = { icon: 'arrow-down', tone: 'accent' };

const LOOKS: (Look & { types: CallEventType[] })[] = [
  { icon: 'call', tone: 'accent', types: ['dialled', 'numberReached'] },
  { icon: 'person', tone: 'accent', types: ['extensionReached', 'screened'] },
  { icon: 'people', tone: 'accent', types: ['queueReached', 'rotaReached'] },
  {
    icon: 'keypad',
    tone: 'accent',
    types: ['menuKey', 'extensionKeyed', 'dialledByName', 'noChoice'],
  },
  { icon: 'moon', tone: 'accent', types: ['closed', 'doNotDisturb', 'away'] },
  { icon: 'options', tone: 'accent', types: ['ruleApplied'] },
  { icon: 'notifications', tone: 'accent', types: ['devicesRung', 'numberRung', 'onCallRung'] },
  { icon: 'arrow-redo', tone: 'accent', types: ['forwarded', 'forwardedOutside', 'transferred'] },
  { icon: 'person-add', tone: 'accent', types: ['consulted', 'partyAdded'] },
  { icon: 'swap-horizontal', tone: 'accent', types: ['moved'] },
  { icon: 'recording', tone: 'accent', types: ['voicemailReached', 'boxOpened'] },
  { icon: 'radio-button-on', tone: 'accent', types: ['recordingStarted', 'recordingResumed'] },
  { icon: 'pause', tone: 'warning', types: ['parked', 'recordingPaused'] },
  { icon: 'arrow-undo', tone: 'warning', types: ['returned'] },
  { icon: 'checkmark', tone: 'success', types: ['answered', 'unparked', 'pickedUp'] },
  {
    icon: 'close',
    tone: 'danger',
    types: [
      'ringFailed',
      'noPhone',
      'onCallSkipped',
      'queueUnstaffed',
      'callBackUnanswered',
      'wrongPin',
    ],
  },
  { icon: 'ban', tone: 'danger', types: ['refused', 'forwardingRefused', 'blocked'] },
  {
    icon: 'alert',
    tone: 'danger',
    types: ['serverDown', 'cutOff', 'messageLost', 'forwardingLoop'],
  },
];

export function lookOf(event: CallEvent | undefined): Look {
  return LOOKS.find(({ types }) => event && types.includes(event.type)) ?? PLAIN;
}
