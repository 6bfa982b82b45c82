// ─── Test stack: the HTTP functions in one process, as an instance runs them ───

// A deployed instance takes 80 requests at once. The emulator instead starts a process for each
// request that overlaps another, which takes longer than a switch waits. It still runs the triggers.

const { request: forward } = require('node:http');
const { pipeline } = require('node:stream');

const express = require('express');

const [host, port, emulatorPort] = process.argv.slice(2);
const functions = require(process.cwd());

const parsing = {
  limit: '32mb',
  verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
};
const parsers = [express.json(parsing), express.raw({ ...parsing, type: '*/*' })];

function passToEmulator(request, response) {
  const { method, headers, url: path } = request;
  const onward = forward({ host, port: emulatorPort, method, headers, path }, (reply) =>
    pipeline(reply, response.writeHead(reply.statusCode, reply.headers), () => undefined),
  );
  pipeline(request, onward, (error) => error && response.destroy());
}

const app = express();
for (const [name, handler] of Object.entries(functions)) {
  const { httpsTrigger, callableTrigger, scheduleTrigger } = handler.__endpoint;
  if (httpsTrigger || callableTrigger) app.use(`/:project/:region/${name}`, parsers, handler);
  if (scheduleTrigger) app.use(`/:project/:region/${name}-0`, handler);
}
app.use(passToEmulator);

const server = app.listen(Number(port), host, () => console.log('Listening'));
// Closing an idle connection would race with a client that is just reusing it.
server.keepAliveTimeout = 0;
