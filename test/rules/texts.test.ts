// ─── Test: who may read texts, and that no client writes them ────────────────

import '../support/environment';

import { where } from 'firebase/firestore';

import { castForFile } from '../support/rules';
import { database } from '../support/server';

const { cast, whoCanGet, whoCanList, whoCanSet, whoCanDelete } = castForFile();
const [LINE, OTHER_LINE] = ['+441134960001', '+441134960002'];

const at = (path: string) => `companies/${cast.company.id}/${path}`;
const staff = (line: string, ...members: { extensionId: string }[]) =>
  database
    .doc(at(`textLines/${line}`))
    .set({ memberExtensionIds: members.map(({ extensionId }) => extensionId) });

test.each(['texts', 'textThreads'])(
  '%s are read by those who answer the line today',
  async (name) => {
    await database.doc(at(`${name}/one`)).set({ businessE164: LINE });
    await Promise.all([staff(LINE, cast.owner), staff(OTHER_LINE, cast.owner, cast.colleague)]);
    expect(await whoCanGet(at(`${name}/one`))).toEqual(['owner']);
    expect(await whoCanList(at(name), where('businessE164', 'in', [LINE, OTHER_LINE]))).toEqual([
      'owner',
    ]);
    expect(await whoCanList(at(name))).toEqual([]);

    await staff(LINE, cast.colleague);
    expect(await whoCanGet(at(`${name}/one`))).toEqual(['colleague']);
    await database.doc(at(`textLines/${LINE}`)).delete();
    expect(await whoCanGet(at(`${name}/one`))).toEqual([]);
  },
);

test('members can look up whether one number has sent STOP, but cannot list them', async () => {
  expect(await whoCanGet(at('textRecipients/+447700900001'))).toEqual([
    'owner',
    'colleague',
    'admin',
  ]);
  expect(await whoCanList(at('textRecipients'))).toEqual([]);
});

test.each(['texts', 'textThreads', 'textLines', 'textRecipients'])(
  'no client writes %s',
  async (name) => {
    await staff(LINE, cast.owner);
    const fields = { businessE164: LINE, memberExtensionIds: [cast.owner.extensionId] };
    expect(await whoCanSet(at(`${name}/${LINE}`), fields)).toEqual([]);
    expect(await whoCanDelete(at(`${name}/${LINE}`))).toEqual([]);
  },
);
