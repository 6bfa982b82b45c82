// ─── Functions test: filing, opening and purging call recordings ─────────────

import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import { write } from 'firebase-functions/logger';

import { callRecordingsOf } from '#domain/model/callRecording';
import { latestChanges } from '#domain/queries/admin';
import { samplesOf } from '#functions/src/audio/clips';
import { getObject } from '#functions/src/media/objectStore';
import { fileRecording } from '#functions/src/recordings/filing';
import { switchControl } from '#functions/src/switch/switchControl';
import { performAs } from '../support/api';
import { addCompany, addEmployee } from '../support/company';
import { duringOutage } from '../support/outage';
import { addRecording, recordCallsOf } from '../support/recordings';
import { findRow, findRows, runScheduled } from '../support/server';
import { SAMPLE_RATE, toneSamples } from '../support/telephony/tones';

const SECOND = toneSamples(600, SAMPLE_RATE);

jest.mock('firebase-functions/logger', () => ({ write: jest.fn() }));
afterEach(() => jest.restoreAllMocks().clearAllMocks());

async function addFinishedCall(seconds: number) {
  const company = await addCompany({ recording: true });
  const [admin, robin] = await Promise.all([
    addEmployee(company, '101', { role: 'admin' }),
    addEmployee(company, '102'),
  ]);
  async function* chunks() {
    for (let second = 0; second < seconds; second++) yield new Uint8Array(SECOND.buffer);
  }
  jest.spyOn(switchControl, 'liveLegIds').mockResolvedValue([]);
  jest
    .spyOn(switchControl, 'streamRecording')
    .mockImplementation(async () => ({ sizeBytes: seconds * SECOND.byteLength, chunks: chunks() }));
  const removeFromSwitch = jest.spyOn(switchControl, 'removeRecording').mockResolvedValue();

  const callId = randomUUID();
  const startedAt = Date.parse('2026-07-06T09:30Z');
  const details = { id: callId, startedAt, listenerIds: [robin.id], outsideE164: '+447700900123' };
  const file = () =>
    fileRecording({ companyId: company.id, nameOnSwitch: 'call', legIds: [], details });
  const stored = () => findRow(callRecordingsOf(company.id), callId);
  return { company, admin, robin, callId, file, stored, removeFromSwitch };
}

test('a recording stays on the switch until the store has all of it', async () => {
  const { file, stored, removeFromSwitch } = await addFinishedCall(3);
  await expect(duringOutage('MEDIA_BUCKET_URL', file)).rejects.toThrow('cannot be reached');
  expect(removeFromSwitch).not.toHaveBeenCalled();
  expect(await stored()).toBeUndefined();

  await file();
  const { mediaKey, durationSec, waveform } = (await stored())!;
  expect([...samplesOf(await getObject(mediaKey))]).toEqual([...SECOND, ...SECOND, ...SECOND]);
  expect([durationSec, Math.min(...waveform)]).toEqual([3, 1]);
  expect(removeFromSwitch).toHaveBeenCalledWith('call');
});

test.each(['missing', 'empty'])(
  'a file that is %s on the switch is logged as lost',
  async (how) => {
    const { callId, file, stored } = await addFinishedCall(0);
    if (how === 'missing') jest.mocked(switchControl.streamRecording).mockResolvedValue(undefined);
    await file();

    expect(await stored()).toBeUndefined();
    expect(jest.mocked(write).mock.calls).toMatchObject([
      [{ severity: 'ERROR', service: 'switch', code: 'RECORDING_FAILED', callId }],
    ]);
  },
);

test('one that has been filed before is not taken for lost', async () => {
  const { file } = await addFinishedCall(1);
  await file();
  jest.mocked(switchControl.streamRecording).mockResolvedValue(undefined);
  await file();

  expect(write).not.toHaveBeenCalled();
});

test('an admin’s listening, downloading and deleting are logged, with no way round it', async () => {
  const { company, admin, robin, callId, file, stored } = await addFinishedCall(1);
  await file();
  const { mediaKey: key } = (await stored())!;

  const { url } = await performAs(robin, 'openRecording', { callId, purpose: 'listen' });
  expect((await fetch(url)).status).toBe(200);
  await expect(performAs(admin, 'signDownload', { key })).rejects.toThrow('do not have access');
  await performAs(admin, 'openRecording', { callId, purpose: 'listen' });
  await performAs(admin, 'openRecording', { callId, purpose: 'download' });
  await performAs(admin, 'deleteRecording', { callId });

  const changes = await findRows(latestChanges(company.id), 10);
  expect(changes.map(({ summary }) => summary)).toEqual(
    ['Deleted', 'Downloaded', 'Listened to'].map(
      (use) => `${use} the recording of the call with 07700 900123 on 2026-07-06 at 10:30`,
    ),
  );
  expect(await stored()).toBeUndefined();
  await expect(getObject(key)).rejects.toThrow('no longer exists');
});

test('recordings are purged after 90 days, or the period that the company has chosen', async () => {
  const { company, admin } = await addFinishedCall(1);
  await recordCallsOf(company.id);
  for (const days of [29, 89, 91]) {
    await addRecording(company.id, {
      id: `${days}`,
      startedAt: Date.now() - days * millisecondsInDay,
    });
  }
  async function agesAfterPurge() {
    await runScheduled('purgeRecordings');
    return (await findRows({ from: callRecordingsOf(company.id) }, 10)).map(({ id }) => id);
  }

  expect(await agesAfterPurge()).toEqual(['29', '89']);
  await performAs(admin, 'setRecordingRetention', { days: 30 });
  expect(await agesAfterPurge()).toEqual(['29']);
});
