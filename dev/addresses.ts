// ─── Dev: where everything listens ───────────────────────────────────────────

export const PROJECT_ID = 'demo-dialfinch';
export const LOOPBACK = '127.0.0.1';

export const PORTS = {
  app: 8081,
  outsidePhone: 8082,
  auth: 9099,
  firestore: 8080,
  firestoreSocket: 9150,
  functions: 5001,
  emulatorHub: 4400,
  emulatorLogs: 4500,
  switchHttp: 8088,
  switchSip: 5060,
  trunkSip: 5070,
  carrier: 8089,
  mail: 2525,
  media: 9000,
  push: 8090,
  sms: 13013,
  sso: 8091,
} as const;

/** Points the Admin SDK at the emulators, and stops it probing for a cloud metadata server. */
export const EMULATOR_ENVIRONMENT: Record<string, string> = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

export function localUrl(service: keyof typeof PORTS, host: string = LOOPBACK): string {
  return `http://${host}:${PORTS[service]}`;
}

export function functionUrl(name: string): string {
  return `${localUrl('functions')}/${PROJECT_ID}/us-central1/${name}`;
}
