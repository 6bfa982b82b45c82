// ─── Functions test: the built transcriber, on short clips ───────────────────

import { readFileSync } from 'node:fs';

import { joined } from '#dev/servers/switch/audio/frames';
import { DEFAULT_MUSIC } from '#dev/servers/switch/audio/holdMusic';
import { FAX_ANSWERING, FAX_CALLING, pause } from '#dev/servers/switch/audio/tones';
import { samplesOf } from '#functions/src/audio/clips';
import { runTranscriber } from '#functions/src/transcripts/runTranscriber';
import { fromRoot } from '#scripts/paths';

test('only speech gives words', async () => {
  const speech = samplesOf(readFileSync(fromRoot('switch/sounds/ring-back-offer.wav')));
  const fax = joined([FAX_CALLING, FAX_ANSWERING]);
  const clips = [pause(2), DEFAULT_MUSIC, fax, joined([FAX_CALLING, speech, pause(1)])];

  expect(await runTranscriber(clips, fromRoot('functions/dist'))).toEqual([
    '',
    '',
    '',
    expect.stringMatching(/^If you would like us to ring you back/),
  ]);
});
