// ─── Wide layout: a link or a reload opens beside its own list ───────────────

import type { NavigationState, PartialState } from '@react-navigation/native';

import { adminRoutes } from '../routes/admin';
import { callsRoutes } from '../routes/calls';
import { chatRoutes } from '../routes/chat';
import { contactsRoutes } from '../routes/contacts';
import { customersRoutes } from '../routes/customers';
import { faxRoutes } from '../routes/fax';
import { meetingsRoutes } from '../routes/meetings';
import { textsRoutes } from '../routes/texts';
import { voicemailRoutes } from '../routes/voicemail';
import type { TabName, TabParams } from '../tabs';
import { ADMIN_LISTS } from './sections';

type LinkedState = PartialState<NavigationState>;

/** The rest belong to Settings. */
const HOMES: [routes: object, tab: { name: TabName; params?: TabParams[TabName] }][] = [
  [callsRoutes, { name: 'Calls' }],
  [voicemailRoutes, { name: 'Messages', params: { segment: 'voicemail' } }],
  [faxRoutes, { name: 'Messages', params: { segment: 'fax' } }],
  [chatRoutes, { name: 'Messages', params: { segment: 'chat' } }],
  [textsRoutes, { name: 'Messages', params: { segment: 'texts' } }],
  [contactsRoutes, { name: 'Contacts' }],
  [customersRoutes, { name: 'Contacts', params: { group: 'customers' } }],
  [meetingsRoutes, { name: 'Meetings' }],
];

function adminListsUnder(name: string): { name: string }[] {
  if (!(name in adminRoutes) || name === 'Admin') return [];
  const lists = ADMIN_LISTS.filter(({ item }) => item === name);
  return [{ name: 'Admin' }, ...lists.map(({ list }) => ({ name: list }))];
}

export function besideItsList(linked: LinkedState): LinkedState {
  const screen = linked.routes[1];
  if (!screen) return linked;

  const tab = HOMES.find(([routes]) => screen.name in routes)?.[1] ?? { name: 'Settings' };
  const tabs = { name: 'Tabs', state: { routes: [tab] } };
  return { routes: [tabs, ...adminListsUnder(screen.name), screen] };
}
