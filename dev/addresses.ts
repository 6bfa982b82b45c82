// ─── Dev: where everything listens ───────────────────────────────────────────

export const PROJECT_ID = 'demo-dialfinch';
export const LOOPBACK = '127.0.0.1';

const FIRST_PORTS = {
  app: 8081,
  outsidePhone: 8082,
  auth: 9099,
  firestore: 8080,
  firestoreSocket: 9150,
  functions: 5001,
  triggers: 5002,
  emulatorHub: 4400,
  emulatorLogs: 4500,
  emulatorEvents: 4501,
  emulatorTasks: 4502,
  switchHttp: 8088,
  switchSip: 5060,
  trunkSip: 5070,
  carrier: 8089,
  mail: 2525,
  media: 9000,
  mediaBehindLink: 9010,
  push: 8090,
  pushBehindLink: 9011,
  sms: 13013,
  handsets: 13014,
  sso: 8091,
  gotenberg: 3030,
  // Only on Asterisk, where nginx is at switchHttp.
  asteriskHttp: 8087,
  switchTls: 8443,
  secondSwitchHttp: 8086,
  secondSwitchSip: 5064,
  relay: 3478,
  relayTls: 5349,
} as const;

const LANE_WIDTH = 200;

function currentLane(): number {
  const pagePort = globalThis.location?.port;
  if (pagePort) return Math.floor((Number(pagePort) - FIRST_PORTS.app) / LANE_WIDTH);

  // Playwright numbers its workers from 0, and Jest from 1.
  return Number(process.env.TEST_PARALLEL_INDEX ?? Number(process.env.JEST_WORKER_ID ?? 1) - 1);
}

/** Tests run several stacks side by side, each in a lane of ports. Development uses lane 0. */
export const LANE: number = currentLane();

export const PORTS = Object.fromEntries(
  Object.entries(FIRST_PORTS).map(([name, port]) => [name, port + LANE * LANE_WIDTH]),
) as Record<keyof typeof FIRST_PORTS, number>;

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
