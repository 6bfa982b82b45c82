// ─── Access rows: files, audio and push tokens ───────────────────────────────

import { randomUUID } from 'node:crypto';

import { extensionScope, mediaKey } from '#domain/mediaKeys';
import { forAnyone, forMembers, type AccessRows, type Scene } from '../../support/access';
import { performAs } from '../../support/api';
import { toneWav, uploadAs } from '../../support/media';

const forTheOwner = { ...forMembers, outsider: 'permission-denied' } as const;

const ownScope = ({ company, employee }: Scene) => extensionScope(company.id, employee.extensionId);

const ownUpload = async (scene: Scene) => ({
  key: await uploadAs(scene.employee, ownScope(scene), toneWav(440), 'audio/wav'),
  fileName: 'Hello.wav',
});

export const rows: AccessRows = {
  signUpload: {
    ...forTheOwner,
    input: (scene) => ({
      key: mediaKey(ownScope(scene), scene.employee.id, randomUUID()),
      mime: 'audio/wav',
      sizeBytes: 100,
    }),
  },
  signDownload: { ...forTheOwner, input: ownUpload },
  removeUpload: { ...forTheOwner, input: ownUpload },
  convertAudio: { ...forTheOwner, input: ownUpload },
  convertVoiceNote: { ...forTheOwner, input: ownUpload },
  copyFile: {
    ...forTheOwner,
    async input(scene) {
      const { key } = await ownUpload(scene);
      return {
        fromKey: key,
        key: `${key}-copy`,
        mime: 'audio/wav',
        sizeBytes: toneWav(440).length,
      };
    },
  },
  discardClip: {
    ...forTheOwner,
    async input(scene) {
      const clip = await performAs(scene.employee, 'convertAudio', await ownUpload(scene));
      return { key: clip.mediaKey };
    },
  },
  forgetPushToken: { ...forAnyone, input: () => ({ token: randomUUID() }) },
};
