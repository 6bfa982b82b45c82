// ─── Domain: the codes that a company’s own phones can dial ──────────────────

import type { PlanFeature } from './plan';

export const PARK_SLOTS = 99;

const PARK_PREFIX = '*7';

interface FeatureCode {
  code: string;
  /** The digits that may follow it. By default, none. */
  argument?: RegExp;
  /** How the desk phone screen lists it. A code without this is for the app alone. */
  onDesk?: { dial: string; does: string; needs?: PlanFeature };
}

const CODES = {
  voicemail: { code: '*97', onDesk: { dial: '*97', does: 'Plays your voicemail' } },
  park: {
    code: '*70',
    onDesk: { dial: '*70', does: 'Parks the call that you hold, and reads out its code' },
  },
  parkSlot: {
    code: PARK_PREFIX,
    argument: /^[1-9]\d?$/,
    onDesk: { dial: '*71, *72 …', does: 'Takes a parked call. Transfer a call there to park it' },
  },
  pickUp: {
    code: '*8',
    argument: /^(\d{3,5})?$/,
    onDesk: {
      dial: '*8',
      does: 'Picks up a teammate’s ringing call. Add their extension to choose',
    },
  },
  record: {
    code: '*91',
    onDesk: {
      dial: '*91',
      does: 'Starts or resumes recording the call that you hold',
      needs: 'recording',
    },
  },
  pauseRecording: {
    code: '*92',
    onDesk: {
      dial: '*92',
      does: 'Pauses the recording of the call that you hold',
      needs: 'recording',
    },
  },
  pullCall: { code: '*81' },
  meeting: { code: '*82' },
} satisfies Record<string, FeatureCode>;

export type FeatureName = keyof typeof CODES;

export const FEATURE_CODES: Record<FeatureName, FeatureCode> = CODES;

export interface DialledFeature {
  name: FeatureName;
  argument: string;
}

export function readFeatureCode(dialled: string): DialledFeature | undefined {
  for (const [name, { code, argument: pattern = /^$/ }] of Object.entries(FEATURE_CODES)) {
    const argument = dialled.slice(code.length);
    if (dialled.startsWith(code) && pattern.test(argument)) {
      return { name: name as FeatureName, argument };
    }
  }
  return undefined;
}

export function parkCodeOf(slot: number): string {
  return `${PARK_PREFIX}${slot}`;
}
