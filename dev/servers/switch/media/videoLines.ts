// ─── Stand-in switch: a leg's camera, and the cameras forwarded to it ────────

import { EventEmitter } from 'node:events';

import {
  RtcpPayloadSpecificFeedback,
  type MediaStreamTrack,
  type RTCPeerConnection,
  type RTCRtpTransceiver,
} from 'werift';

import { logFault } from '../faults';

export interface Camera {
  track: MediaStreamTrack;
  requestKeyFrame(): void;
}

interface Forwarding {
  camera: Camera;
  line: RTCRtpTransceiver;
  stop(): void;
}

/** `camera`: the leg has offered its own video. `changed`: it needs a new offer from the switch. */
export class VideoLines extends EventEmitter<{ camera: []; changed: [] }> {
  camera?: Camera;
  private readonly shown = new Map<string, Forwarding>();

  constructor(private readonly connection: RTCPeerConnection) {
    super();
    connection.ontrack = ({ track, receiver }) => {
      if (track.kind !== 'video' || this.camera) return;
      this.camera = {
        track,
        requestKeyFrame() {
          if (track.ssrc) receiver.sendRtcpPLI(track.ssrc).catch(logFault);
        },
      };
      this.emit('camera');
    };
  }

  /** Sends just these cameras, keyed by their legs' ids, each on a line of its own. */
  show(cameras: Map<string, Camera>): void {
    const gone = [...this.shown].filter(([legId]) => !cameras.has(legId));
    const added = [...cameras].filter(([legId]) => !this.shown.has(legId));

    for (const [legId, camera] of added) this.shown.set(legId, this.forward(camera));
    for (const [legId, forwarding] of gone) {
      forwarding.stop();
      this.shown.delete(legId);
    }
    if (gone.length + added.length > 0) this.emit('changed');
  }

  requestKeyFrames(): void {
    this.shown.forEach(({ camera }) => camera.requestKeyFrame());
  }

  /** Names each line and its stream after the leg that it shows, as Asterisk does. */
  labelled(description: string): string {
    return [...this.shown].reduce(
      (text, [legId, { line }]) =>
        text.replace(`a=mid:${line.mid}\r\n`, `$&a=label:${legId}\r\na=msid:${legId} ${legId}\r\n`),
      description,
    );
  }

  private forward(camera: Camera): Forwarding {
    const line = this.connection.addTransceiver('video', { direction: 'sendonly' });
    const pictures = camera.track.onReceiveRtp.subscribe((packet) => {
      line.sender.sendRtp(packet.clone()).catch(logFault);
    });
    // werift misroutes key-frame requests from a peer that also sends video, so read them here.
    const requests = line.dtlsTransport.onRtcp.subscribe((packet) => {
      const isFeedback = packet instanceof RtcpPayloadSpecificFeedback;
      if (isFeedback && packet.feedback.mediaSsrc === line.sender.ssrc) camera.requestKeyFrame();
    });

    function stop(): void {
      pictures.unSubscribe();
      requests.unSubscribe();
      line.direction = 'inactive';
    }
    return { camera, line, stop };
  }
}
