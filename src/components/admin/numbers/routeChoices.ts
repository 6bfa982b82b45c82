// ─── Admin: where a number can go, explained ─────────────────────────────────

import type { NumberRoute } from '#domain/model/phoneNumber';
import type { Choice } from '../../ui/ChoiceSheet';
import { SUBJECT_ICONS } from '../subjectIcons';

export const ROUTE_CHOICES: { [Route in NumberRoute]: Choice<Route> } = {
  receptionist: {
    value: 'receptionist',
    icon: SUBJECT_ICONS.receptionist,
    label: 'A receptionist',
    detail: 'Callers hear a welcome and a menu. Everyone can show this number when they call out.',
  },
  queue: {
    value: 'queue',
    icon: SUBJECT_ICONS.queue,
    label: 'A team’s queue',
    detail: 'Rings several people. Everyone can show this number when they call out.',
  },
  rota: {
    value: 'rota',
    icon: SUBJECT_ICONS.rota,
    label: 'Whoever is on call',
    detail: 'Rings a rota at any hour. Everyone can show this number when they call out.',
  },
  extension: {
    value: 'extension',
    icon: 'person-outline',
    label: 'One person',
    detail: 'Their direct line. Only they can show it when they call out.',
  },
  fax: {
    value: 'fax',
    icon: 'print-outline',
    label: 'Fax',
    detail: 'Faxes sent to it arrive in one person’s app.',
  },
  conference: {
    value: 'conference',
    icon: 'videocam-outline',
    label: 'Conference dial-in',
    detail: 'Guests call it to join your meetings from any phone.',
  },
  carrierAccess: {
    value: 'carrierAccess',
    icon: 'cellular-outline',
    label: 'Carrier access',
    detail: 'The app dials through it when there’s no internet, so a work number still shows.',
  },
  none: {
    value: 'none',
    icon: 'pause-outline',
    label: 'Nowhere yet',
    detail: 'The number is yours, but calls won’t connect until you decide.',
  },
};
