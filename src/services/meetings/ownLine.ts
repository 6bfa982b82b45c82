// ─── Meetings: finding this device's own media line ──────────────────────────

/** The first line of each kind is this device's own. The switch adds other people's after it. */
export function ownLine(
  connection: RTCPeerConnection,
  kind: 'audio' | 'video',
): RTCRtpTransceiver | undefined {
  return connection.getTransceivers().find(({ receiver }) => receiver.track?.kind === kind);
}
