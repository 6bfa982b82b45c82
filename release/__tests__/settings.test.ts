// ─── Test: what the production entry insists on ──────────────────────────────

import { readFirebaseOptions } from '../firebaseOptions';
import { reachSecurely } from '../reachSecurely';

test('a missing setting is named', () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = '';
  expect(readFirebaseOptions).toThrow('Set EXPO_PUBLIC_FIREBASE_PROJECT_ID, then');

  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'project';
  expect(readFirebaseOptions()).toEqual({ apiKey: 'key', projectId: 'project' });
});

test('the region is optional, and a blank one counts as left out', () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'project';
  process.env.EXPO_PUBLIC_FIREBASE_REGION = 'europe-west2';
  expect(readFirebaseOptions().region).toBe('europe-west2');

  process.env.EXPO_PUBLIC_FIREBASE_REGION = '';
  expect(readFirebaseOptions().region).toBeUndefined();
});

test.each([
  'https://files.example/a?b',
  'wss://switch.example:8443/ws',
  'http://127.0.0.1:9000/a',
  'ws://localhost/ws',
  'http://[::1]/a',
])('%s is reached', (url) => {
  expect(reachSecurely(url)).toBe(url);
});

test.each([
  'http://files.example/a',
  'ws://192.0.2.1/ws',
  'http://localhost.example/a',
  'http://127.0.0.1@files.example/a',
])('%s is refused', (url) => {
  expect(() => reachSecurely(url)).toThrow('isn’t encrypted');
});
