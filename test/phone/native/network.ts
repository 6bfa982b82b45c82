// ─── Native fakes: fetch, XMLHttpRequest and WebSocket ───────────────────────

import { TextDecoder } from 'node:util';

import { device, host, isIos, nativeModule, outside } from './device';

export const sip = {
  sent: [] as string[],
  /** Sockets connect only after this, so a test can put the INVITE off. */
  reachable: Promise.resolve(),
};

function noteIfForeign(url: string) {
  try {
    outside.addressInStack(url);
  } catch (refusal) {
    device.faults.push(String(refusal));
  }
}

/** The reply to a host that has been destroyed never comes. */
function startRequest(url: string, options: RequestInit) {
  const cancellation = new AbortController();
  const cancel = () => cancellation.abort();
  noteIfForeign(url);
  if (host.isRunning) host.once('destroy', cancel);
  else cancel();

  function read<Value>(work: (reply: Response) => Promise<Value>) {
    return outside
      .request(url, { ...options, signal: cancellation.signal })
      .then(work)
      .finally(() => cancellation.signal.aborted && new Promise(() => undefined));
  }
  return { cancel, read };
}

export function expoFetch() {
  class NativeResponse extends globalThis.expo.SharedObject {
    reply!: Response;
    content!: ArrayBuffer;

    async take(reply: Response) {
      this.reply = reply;
      this.content = await reply.arrayBuffer();
    }
    get status() {
      return this.reply.status;
    }
    get _rawHeaders() {
      return [...this.reply.headers];
    }
    async arrayBuffer() {
      return this.content;
    }
    async text() {
      return new TextDecoder().decode(this.content);
    }
  }

  class NativeRequest {
    cancel = () => {};
    constructor(private response: NativeResponse) {}

    async start(url: string, { method, headers }: RequestInit, body: BodyInit | null) {
      if (url.startsWith('file:')) {
        const { File } = require('expo-file-system');
        return this.response.take(new Response(await new File(url).bytes()));
      }
      const { cancel, read } = startRequest(url, { method, headers, body });
      this.cancel = cancel;
      return read((reply) => this.response.take(reply));
    }
  }
  // A blob's id here is its content, so no store is needed.
  const storeBlob = async (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');
  return { NativeRequest, NativeResponse, unstable_createBlobData: storeBlob };
}

export const fileReader = {
  readAsDataURL: async ({ blobId, type }) => `data:${type};base64,${blobId}`,
};

export function networking() {
  const cancellations = new Map<number, () => void>();

  function send(
    id: number,
    url: string,
    method: string,
    headers: HeadersInit,
    data: { string?: string },
  ) {
    const { cancel, read } = startRequest(url, { method, headers, body: data.string || undefined });
    cancellations.set(id, cancel);

    read(async (reply) => {
      host.send('didReceiveNetworkResponse', [
        id,
        reply.status,
        Object.fromEntries(reply.headers),
        url,
      ]);
      const decoder = new TextDecoder();
      for await (const chunk of reply.body ?? []) {
        host.send('didReceiveNetworkIncrementalData', [
          id,
          decoder.decode(chunk, { stream: true }),
          0,
          -1,
        ]);
      }
    }).then(
      () => host.send('didCompleteNetworkResponse', [id]),
      (error) => host.send('didCompleteNetworkResponse', [id, String(error)]),
    );
  }

  function sendOnIos({ url, method, headers, data }, takeId: (id: number) => void) {
    const id = cancellations.size + 1;
    takeId(id);
    send(id, url, method, headers, data);
  }
  const sendOnAndroid = (method, url, id, headers, data) => send(id, url, method, headers, data);

  return nativeModule({
    sendRequest: isIos ? sendOnIos : sendOnAndroid,
    abortRequest: (id: number) => cancellations.get(id)?.(),
  });
}

export function webSockets() {
  const sockets = new Map<number, ReturnType<typeof outside.openSocket> | undefined>();
  host.once('destroy', () => {
    sockets.forEach((socket) =>
      socket?.removeAllListeners('message').removeAllListeners('close').terminate(),
    );
    sockets.clear();
  });

  return nativeModule({
    async connect(url: string, protocols: string[], _options: unknown, id: number) {
      noteIfForeign(url);
      sockets.set(id, undefined);
      await sip.reachable;
      if (!sockets.has(id)) return;

      const socket = outside
        .openSocket(url, protocols)
        .on('open', () => host.send('websocketOpen', { id, protocol: socket.protocol }))
        .on('message', (data) =>
          host.send('websocketMessage', { id, type: 'text', data: String(data) }),
        )
        .on('close', (code) => host.send('websocketClosed', { id, code }))
        // A close follows every error.
        .on('error', () => undefined);
      sockets.set(id, socket);
    },
    send(message: string, id: number) {
      sip.sent.push(message);
      sockets.get(id)?.send(message);
    },
    close(_code: number, _reason: string, id: number) {
      sockets.get(id)?.close();
      sockets.delete(id);
    },
  });
}
