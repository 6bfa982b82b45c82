// ─── Core: which service failed, and why ─────────────────────────────────────

export type Service =
  'switch' | 'store' | 'mail' | 'push' | 'sms' | 'gotenberg' | 'sso' | 'firestore' | 'auth';

/** Names the service behind an error, however many callers wrap it before it is logged. */
export class ServiceFailure extends Error {
  readonly service: Service;

  constructor(service: Service, cause: unknown) {
    super(`The ${service} service failed`, { cause });
    this.service = service;
  }
}

/** For an HTTP reply that is not a success. Its status becomes the logged code. */
export function statusError(status: number): Error {
  return Object.assign(new Error(`HTTP ${status}`), { name: 'HttpStatus', code: status });
}

type Thrown = Partial<Error> & { code?: unknown; metadata?: unknown; responseCode?: number };

export interface FailureFacts {
  service?: Service;
  name?: string;
  /** Such as ECONNREFUSED, TimeoutError or an HTTP status. */
  code?: unknown;
  /** The mail server's reply code. */
  responseCode?: number;
  frames: string[];
}

/** Outermost first. `fetch` throws a bare TypeError, and keeps the reason in its cause. */
function causesOf(error: unknown): Thrown[] {
  const thrown: Thrown = Object(error);
  return thrown.cause ? [thrown, ...causesOf(thrown.cause)] : [thrown];
}

function serviceOf(thrown: Thrown): Service | undefined {
  if (thrown instanceof ServiceFailure) return thrown.service;
  if (String(thrown.code).startsWith('auth/')) return 'auth';
  // A gRPC error, and only Firestore is reached by gRPC.
  return typeof thrown.code === 'number' && thrown.metadata ? 'firestore' : undefined;
}

/** An error's message can quote an address or a user's text, so only its kind and place are kept. */
export function describeFailure(error: unknown): FailureFacts {
  const causes = causesOf(error);
  const { name, code, responseCode } = causes.findLast((one) => one.code) ?? causes.at(-1) ?? {};
  const stack = causes[0]?.stack ?? '';
  return {
    service: causes.map(serviceOf).find(Boolean),
    name,
    // A time-out's own code is the DOM's number 23, which tells an operator nothing.
    code: name === 'TimeoutError' ? name : code,
    responseCode,
    frames: stack.split('\n').filter((line) => line.startsWith('    at ')),
  };
}
