// ─── Stand-in switch: a conference's members, sound and video ────────────────

import { mixOf, type Mix } from '../audio/mix';
import type { Leg } from '../legs/leg';
import type { Camera } from '../media/videoLines';

/** The same as CONFERENCE_SEATS in switch/extensions.conf. */
const ROOM_CAPACITY = 1000;

export class Room {
  readonly members = new Set<Leg>();
  private readonly muted = new Set<Leg>();
  private readonly viewers = new Set<Leg>();
  private mix: Mix = mixOf([]);

  /** False when the room is full. */
  admit(leg: Leg, withVideo: boolean): boolean {
    if (this.members.size >= ROOM_CAPACITY) return false;

    this.members.add(leg);
    leg.hears = () => this.mix(this.muted.has(leg) ? undefined : leg.voice);
    if (withVideo && leg.video) {
      this.viewers.add(leg);
      leg.video.on('camera', this.shareCameras);
      this.shareCameras();
    }
    return true;
  }

  release(leg: Leg): void {
    this.members.delete(leg);
    this.muted.delete(leg);
    if (this.viewers.delete(leg)) {
      leg.video?.off('camera', this.shareCameras).show(new Map());
      this.shareCameras();
    }
  }

  setMuted(leg: Leg, isMuted: boolean): void {
    if (isMuted) this.muted.add(leg);
    else this.muted.delete(leg);
  }

  mixVoices(): void {
    const voices = [...this.members].map((leg) => (this.muted.has(leg) ? undefined : leg.voice));
    this.mix = mixOf(voices.filter((voice) => voice !== undefined));
  }

  private readonly shareCameras = (): void => {
    for (const viewer of this.viewers) {
      const cameras = new Map<string, Camera>();
      for (const { id, video } of this.viewers) {
        if (id !== viewer.id && video?.camera) cameras.set(id, video.camera);
      }
      viewer.video?.show(cameras);
    }
  };
}
