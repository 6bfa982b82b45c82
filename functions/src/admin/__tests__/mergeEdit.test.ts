// ─── Test: an edit is laid over what others have saved ───────────────────────

import { NUMBER_EDIT, PERSON_EDIT, RECEPTIONIST_EDIT, SHARED_BOX_EDIT } from '../editRules';
import { mergeEdit, type EditRules } from '../mergeEdit';

function editing<Values extends object>(rules: EditRules<Values>, from: Values) {
  return (mine: Partial<Values>, theirs: Partial<Values>, overruled: string[] = []) =>
    mergeEdit(
      { ...from, ...mine, edit: { from: { ...from }, overruled } },
      { ...from, ...theirs },
      rules,
    );
}

const key = (digit: string, target: string) => ({ digit, kind: 'extension', target }) as const;

const TOM = {
  userId: 'tom',
  displayName: 'Tom',
  role: 'admin',
  extensionNumber: '102',
  takeOverSpare: false,
} as const;
const person = editing(PERSON_EDIT, TOM);
const box = editing(SHARED_BOX_EDIT, {
  id: 'box',
  name: 'Sales',
  memberExtensionIds: ['a', 'b'],
  greetingId: null,
});
const number = editing(NUMBER_EDIT, {
  e164: '+442079460100',
  label: '',
  route: 'extension',
  assignedTo: 'a',
});
const receptionist = editing(RECEPTIONIST_EDIT, {
  id: 'menu',
  name: 'Main menu',
  numberId: null,
  greetingId: null,
  menu: [key('1', 'a'), key('2', 'b')],
  dialByName: true,
  openingHours: [],
  holidays: ['2027-12-25'],
  closedGreetingId: null,
  whenClosed: null,
  whenNoChoice: null,
});

test('saving a name does not undo a demotion', () => {
  expect(person({ displayName: 'Tomás' }, { role: 'employee' })).toEqual({
    ...TOM,
    displayName: 'Tomás',
    role: 'employee',
  });
});

test('the same change twice, as in a retry, is no conflict', () => {
  expect(person({ displayName: 'Tomás' }, { displayName: 'Tomás' }).displayName).toBe('Tomás');
});

test('a conflict says what changed, and is overruled only as it was shown', () => {
  const mine = { displayName: 'Tomás' };
  const shown = 'name (now “Thomas”)';
  expect(() => person(mine, { displayName: 'Thomas' })).toThrow(`someone else changed: ${shown}.`);
  expect(person(mine, { displayName: 'Thomas', role: 'employee' }, [shown])).toMatchObject({
    ...mine,
    role: 'employee',
  });
  expect(() => person(mine, { displayName: 'Tommy' }, [shown])).toThrow('now “Tommy”');
});

test.each([
  ['abc', 'abd', 'abcd'],
  ['a', 'abd', 'ad'],
  ['abc', 'b', 'bc'],
  ['ab', 'd', 'd'],
  ['ac', 'ac', 'ac'],
])('members a and b, made %s here and %s there, are %s', (mine, theirs, merged) => {
  const { memberExtensionIds } = box(
    { memberExtensionIds: [...mine] },
    { memberExtensionIds: [...theirs] },
  );
  expect(memberExtensionIds.join('')).toBe(merged);
});

test('two edits cannot leave a box with nobody between them', () => {
  expect(() => box({ memberExtensionIds: ['a'] }, { memberExtensionIds: ['b'] })).toThrow(
    'at least one person',
  );
});

test('holidays and menu keys merge one by one', () => {
  const merged = receptionist(
    { holidays: ['2027-12-24'], menu: [key('1', 'c'), key('2', 'b')] },
    { holidays: ['2027-12-25', '2027-12-26'], menu: [key('1', 'a'), key('3', 'd')] },
  );
  expect(merged.holidays).toEqual(['2027-12-24', '2027-12-26']);
  expect(merged.menu).toEqual([key('1', 'c'), key('3', 'd')]);
});

test.each([
  ['sent elsewhere', [key('1', 'a'), key('2', 'c')]],
  ['removed', [key('1', 'a')]],
])('a key that is %s conflicts with another’s change to it', (_, menu) => {
  expect(() => receptionist({ menu }, { menu: [key('1', 'a'), key('2', 'd')] })).toThrow(
    'menu key 2',
  );
});

test('a route is never paired with another edit’s target', () => {
  expect(() => number({ assignedTo: 'b' }, { route: 'fax' })).toThrow('changed: where it goes.');
});

test('what was deleted meanwhile does not come back', () => {
  const edited = { ...TOM, edit: { from: TOM, overruled: [] } };
  expect(() => mergeEdit(edited, undefined, PERSON_EDIT)).toThrow('deleted this');
});
