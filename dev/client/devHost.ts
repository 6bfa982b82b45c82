// ─── Dev: the address at which this device reaches the developer's machine ───

import Constants from 'expo-constants';

import { LOOPBACK } from '../addresses';

/** A phone knows it from where its bundle came; a browser runs on the machine itself. */
export const DEV_HOST: string = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK;
