// ─── Direct connections: the one camera that the switch has no line for ──────

import type { Admission } from '#domain/api/meetings';
import type { Visit } from '../../../stores/meetingStore';
import { Mesh } from './mesh';

/** Sends it, or receives it. Its sound stays on the switch. Returns the function that stops it. */
export function carryDirectCamera(visit: Visit, admission: Admission): () => void {
  const { hasDirectCamera: isOwn, iceServers } = admission;
  const mesh = new Mesh(visit, {
    media: { microphone: null, sendsPicture: isOwn, configuration: { iceServers } },
    reaches: ({ hasDirectCamera = false }) => isOwn || hasDirectCamera,
  });
  return () => mesh.close();
}
