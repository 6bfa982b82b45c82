// ─── Test support: a tone as the microphone, and what a page hears ───────────

import { expect, type BrowserContext, type Page } from '@playwright/test';

const TOLERANCE_HZ = 25;

declare global {
  interface Window {
    testAudio: {
      heardTones(): number[];
      microphones: MediaStreamTrack[];
      connections: RTCPeerConnection[];
    };
  }
}

/** Runs in the page, before the app. */
function installTestAudio(hz: number) {
  const AUDIBLE_DB = -55;
  const RANGE_DB = 18;
  const microphones: MediaStreamTrack[] = [];
  const connections: RTCPeerConnection[] = [];
  const players = new Map<HTMLMediaElement, AnalyserNode>();
  let context: AudioContext | undefined;
  const audio = () => (context ??= new AudioContext());

  function toneTrack() {
    const output = audio().createMediaStreamDestination();
    const tone = new OscillatorNode(audio(), { frequency: hz });
    tone.connect(new GainNode(audio(), { gain: 0.25 })).connect(output);
    tone.start();
    const [track] = output.stream.getAudioTracks();
    const stopTrack = track.stop.bind(track);
    track.stop = () => {
      stopTrack();
      tone.stop();
    };
    microphones.push(track);
    return track;
  }

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (wanted = {}) => {
    const stream = wanted.video ? await getUserMedia({ video: wanted.video }) : new MediaStream();
    if (wanted.audio) stream.addTrack(toneTrack());
    return stream;
  };

  // Only a stream that the app really plays counts as heard.
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    if (this.srcObject instanceof MediaStream && this.srcObject.getAudioTracks().length > 0) {
      const analyser = new AnalyserNode(audio(), { fftSize: 4096, smoothingTimeConstant: 0 });
      audio().createMediaStreamSource(this.srcObject).connect(analyser);
      players.set(this, analyser);
    }
    return play.call(this);
  };

  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration?: RTCConfiguration) {
      super(configuration);
      connections.push(this);
    }
  };

  function peaksOf(analyser: AnalyserNode) {
    const levels = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levels);
    const floor = Math.max(AUDIBLE_DB, Math.max(...levels) - RANGE_DB);
    return [...levels.keys()]
      .filter((bin) => levels[bin] > Math.max(floor, levels[bin - 1], levels[bin + 1]))
      .map((bin) => Math.round((bin * audio().sampleRate) / analyser.fftSize));
  }

  const heardTones = () =>
    [...players]
      .filter(([player]) => player.srcObject && !player.paused && !player.muted)
      .flatMap(([, analyser]) => peaksOf(analyser));

  window.testAudio = { heardTones, microphones, connections };
}

/** For `openApp(person, '/', speaking(440))`: this device's microphone gives a steady tone. */
export const speaking = (hz: number) => (context: BrowserContext) =>
  context.addInitScript(`if (navigator.mediaDevices) (${installTestAudio})(${hz})`);

/** Waits until the page plays exactly these tones from its calls; with none, until it is silent. */
export async function expectToHear(page: Page, ...tones: number[]) {
  const named = (hz: number) => tones.find((tone) => Math.abs(tone - hz) <= TOLERANCE_HZ) ?? hz;
  const heard = async () => (await page.evaluate(() => window.testAudio.heardTones())).map(named);
  await expect
    .poll(async () => new Set(await heard()), { intervals: [100] })
    .toEqual(new Set(tones));
}

export const openMicrophones = (page: Page) =>
  page.evaluate(
    () => window.testAudio.microphones.filter((track) => track.readyState === 'live').length,
  );

/** The latest connection's statistics of one type. */
export const statsOf = (page: Page, wanted: RTCStatsType) =>
  page.evaluate(async (type) => {
    const report = await window.testAudio.connections.at(-1)?.getStats();
    return [...(report?.values() ?? [])].filter((stats) => stats.type === type);
  }, wanted);
