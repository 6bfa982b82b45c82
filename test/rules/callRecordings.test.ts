// ─── Rules test: call recordings ─────────────────────────────────────────────

import { callRecordingsOf, DEFAULT_RECORDING_POLICY } from '#domain/model/callRecording';
import { addRecording } from '../support/recordings';
import { castForFile } from '../support/rules';

const { cast, whoCanGet, whoCanList, whoCanSet, whoCanUpdate, whoCanDelete } = castForFile();

test('admins and those who took part read a recording, and no client writes one', async () => {
  const { path } = callRecordingsOf(cast.company.id);
  const recording = await addRecording(cast.company.id, { listenerIds: [cast.owner.id] });
  const stored = `${path}/${recording.id}`;

  expect(await whoCanGet(stored)).toEqual(['owner', 'admin']);
  expect(await whoCanList(path)).toEqual(['admin']);
  expect(await whoCanSet(`${stored}-new`, recording)).toEqual([]);
  expect(await whoCanUpdate(stored, { listenerIds: [cast.colleague.id] })).toEqual([]);
  expect(await whoCanDelete(stored)).toEqual([]);
});

test('no client turns recording on, or changes what is recorded', async () => {
  const company = `companies/${cast.company.id}`;
  expect(await whoCanUpdate(company, { recording: true })).toEqual([]);
  expect(await whoCanUpdate(company, { recordingPolicy: DEFAULT_RECORDING_POLICY })).toEqual([]);
});
