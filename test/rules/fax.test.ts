// ─── Rules test: faxes ───────────────────────────────────────────────────────

import { where } from 'firebase/firestore';

import { faxesOf } from '#domain/model/fax';
import { BACKGROUND_JOBS } from '#domain/model/job';
import { addFax } from '../support/fax/faxes';
import { castForFile } from '../support/rules';

const { cast, whoCanGet, whoCanList, whoCanSet, whoCanUpdate, whoCanDelete } = castForFile();

let faxes: string;
beforeAll(() => {
  faxes = faxesOf(cast.company.id).path;
});

test('only the holder of its extension reads a fax', async () => {
  const { id, extensionId } = await addFax(cast.owner);
  const ofOwner = where('extensionId', '==', extensionId);

  expect(await whoCanGet(`${faxes}/${id}`)).toEqual(['owner']);
  expect(await whoCanList(faxes, ofOwner)).toEqual(['owner']);
  expect(await whoCanList(faxes)).toEqual([]);
  expect(await whoCanList(BACKGROUND_JOBS.path)).toEqual([]);
});

test('a member may wait for a fax that does not exist yet', async () => {
  const readers = await whoCanGet(`${faxes}/still-uploading`);
  expect(readers).toEqual(['owner', 'colleague', 'admin']);
});

test('no client makes, changes or removes a fax', async () => {
  const fax = await addFax(cast.owner, { direction: 'out', status: 'failed' });
  const stored = `${faxes}/${fax.id}`;

  expect(await whoCanSet(`${faxes}/new`, fax)).toEqual([]);
  expect(await whoCanUpdate(stored, { status: 'delivered' })).toEqual([]);
  expect(await whoCanDelete(stored)).toEqual([]);
});
