// ─── Stand-in: Gotenberg's route for office documents ────────────────────────

import { createServer, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { PORTS } from '../../addresses';
import type { StartPart } from '../../stack/context';
import { serve } from '../../stack/httpServer';
import { convertWithSoffice } from './soffice';

type Answer = [status: number, body: string | Buffer];

export const start: StartPart = ({ dataFolder, settings, report }) => {
  if (!settings.GOTENBERG_URL) report('Word files can’t be faxed: `soffice` is not on PATH.');
  const login = btoa(`${settings.GOTENBERG_USERNAME}:${settings.GOTENBERG_PASSWORD}`);

  async function answer(request: IncomingMessage): Promise<Answer> {
    const body = new Uint8Array(await buffer(request));
    if (request.url !== '/forms/libreoffice/convert') return [404, 'Not Found'];
    if (request.headers.authorization !== `Basic ${login}`) return [401, 'Unauthorized'];

    const headers = { 'content-type': request.headers['content-type'] ?? '' };
    const form = await new Response(body, { headers }).formData();
    const file = form.get('files');
    if (!(file instanceof File && file.name.endsWith('.docx'))) {
      return [400, 'Invalid form data: no form file found'];
    }

    const pdf = await convertWithSoffice(file, {
      profile: join(dataFolder, 'libreoffice'),
      exportFormFields: form.get('exportFormFields') !== 'false',
    });
    return pdf ? [200, pdf] : [400, 'LibreOffice could not read the document'];
  }

  let queue: Promise<unknown> = Promise.resolve();
  const server = createServer((request, response) => {
    queue = queue
      .then(() => answer(request))
      .catch((): Answer => [500, 'Internal Server Error'])
      .then(([status, body]) => response.writeHead(status, { connection: 'close' }).end(body));
  });
  return serve(server, PORTS.gotenberg);
};
