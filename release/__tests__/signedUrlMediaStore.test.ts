// ─── Test: an upload to a store that hangs ───────────────────────────────────

import { STORE_PATIENCE_MS } from '#src/services/media/mediaStore';
import { sendBlob } from '../sendBlob';
import { signedUrlMediaStore } from '../signedUrlMediaStore';

jest.mock('#src/config/appServices', () => ({ appServices: () => ({ reach: (url) => url }) }));
jest.mock('#src/services/server', () => ({ perform: async () => ({ url: 'store', headers: {} }) }));
jest.mock('../sendBlob', () => ({
  sendBlob: jest.fn(
    (_blob, _ticket, { signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject)),
  ),
}));

test('it goes on while it moves, and fails for a retry once it stalls', async () => {
  jest.useFakeTimers();
  const failed = jest.fn();
  signedUrlMediaStore.put('key', new Blob(['oak'])).catch(failed);

  for (const fraction of [0.1, 0.2, 0.3]) {
    await jest.advanceTimersByTimeAsync(STORE_PATIENCE_MS - 1);
    jest.mocked(sendBlob).mock.calls[0][2].onProgress(fraction);
  }
  expect(failed).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(STORE_PATIENCE_MS);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'failed-precondition' }));
});
