// ─── Meetings: reading the switch's offers of video ──────────────────────────

function sectionsOf(sdp: string): string[] {
  return sdp.split(/^(?=m=)/m);
}

/** Whose leg each video line shows, by the line's mid. A mid is used again after a leave. */
export function legsByLine(sdp: string): Map<string, string> {
  const legs = new Map<string, string>();
  for (const section of sectionsOf(sdp).filter((text) => /^m=video [1-9]/.test(text))) {
    const mid = /^a=mid:(\S+)/m.exec(section)?.[1];
    const legId = /^a=label:(\S+)/m.exec(section)?.[1];
    if (mid && legId) legs.set(mid, legId);
  }
  return legs;
}

/** Asterisk offers everybody's video even to somebody who joined for the audio. */
export function withoutVideo(sdp: string): string {
  return sectionsOf(sdp)
    .map((section) =>
      section.startsWith('m=video')
        ? section.replace(/^a=send(only|recv)/m, 'a=inactive')
        : section,
    )
    .join('');
}
