// ─── Test: which screens are lists, and what their taps do ───────────────────

import {
  CommonActions,
  StackActions,
  StackRouter,
  type NavigationAction,
} from '@react-navigation/native';
import { Dimensions } from 'react-native';

import { paneRouter } from '../paneRouter';
import { listsOf } from '../wide/sections';

const routeNames = ['Tabs', 'Conversation', 'Tasks', 'Admin', 'AdminPeople', 'AdminPerson'];
const options = { routeNames, routeParamList: {}, routeGetIdList: {} };
const stack = StackRouter({});

const stackOf = (...screens: string[]) =>
  stack.getRehydratedState(
    {
      routes: screens.map((screen) => {
        const [name, id] = screen.split(' ');
        return { key: name, name, params: id ? { id } : undefined };
      }),
    },
    options,
  );

function after(width: number, screens: string[], action: NavigationAction, source?: string) {
  Dimensions.set({ window: { width, height: 800, scale: 1, fontScale: 1 } });
  const sent = { ...action, source } as CommonActions.Action;
  return paneRouter(stack).getStateForAction(stackOf(...screens), sent, options)!.routes;
}

const openChat = (id: string) => CommonActions.navigate('Conversation', { id });
const IN_TASKS = ['Tabs', 'Conversation sales', 'Tasks'];

test('a tab’s list replaces all that is open beside it with a new screen', () => {
  const [, ...opened] = after(900, IN_TASKS, openChat('workshop'), 'Messages');
  expect(opened).toMatchObject([{ name: 'Conversation', params: { id: 'workshop' } }]);
  expect(opened[0].key).not.toBe('Conversation');
});

test('choosing the open row again keeps its screen', () => {
  const routes = after(900, IN_TASKS, openChat('sales'), 'Messages');
  expect(routes.map(({ key }) => key)).toEqual(['Tabs', 'Conversation']);
});

test.each([
  ['the top screen', 900, 'Tasks'],
  ['an overlay', 900, undefined],
  ['any screen in a narrow window', 899, 'Messages'],
])('%s adds to the stack', (_, width, source) => {
  expect(after(width, IN_TASKS, openChat('workshop'), source)).toHaveLength(4);
});

test('Back in a list closes it together with its detail', () => {
  const screens = ['Tabs', 'Admin', 'AdminPeople', 'AdminPerson'];
  const routes = after(900, screens, CommonActions.goBack(), 'AdminPeople');
  expect(routes.map(({ name }) => name)).toEqual(['Tabs', 'Admin']);
});

test.each([
  StackActions.replace('Conversation'),
  StackActions.popTo('Conversation'),
  StackActions.popToTop(),
  CommonActions.goBack(),
])('$type from a screen that has closed changes nothing', (action) => {
  const routes = after(390, ['Tabs', 'Admin'], action, 'NewTeam');
  expect(routes.map(({ name }) => name)).toEqual(['Tabs', 'Admin']);
});

test.each([
  [['Tabs'], 900, [0]],
  [IN_TASKS, 1440, [0]],
  [['Tabs', 'Admin'], 900, [1]],
  [['Tabs', 'Admin', 'AdminPeople'], 1440, [1]],
  [['Tabs', 'Admin', 'AdminPerson', 'Conversation'], 1440, [1]],
  [['Tabs', 'Admin', 'AdminPeople', 'AdminPerson'], 900, [2]],
  [['Tabs', 'Admin', 'AdminPeople', 'AdminPerson'], 1440, [1, 2]],
])('the lists of %j at %i are at %j', (screens, width, lists) => {
  expect(listsOf(stackOf(...screens), width, true)).toEqual(lists);
});

test('the wait for an extension is no list', () => {
  expect(listsOf(stackOf('Tabs'), 1440, false)).toEqual([]);
});
