// ─── Test stack: the HTTP functions in one process, as an instance runs them ───

// A deployed instance takes 80 requests at once. The emulator instead starts a process for each
// request that overlaps another, which takes longer than a switch waits. It still runs the triggers.

const { request: forward } = require('node:http');
const { pipeline } = require('node:stream');

const { functionsSite } = require('./functionsSite');

const [host, port, emulatorPort] = process.argv.slice(2);

function passToEmulator(request, response) {
  const { method, headers, url: path } = request;
  const onward = forward({ host, port: emulatorPort, method, headers, path }, (reply) =>
    pipeline(reply, response.writeHead(reply.statusCode, reply.headers), () => undefined),
  );
  pipeline(request, onward, (error) => error && response.destroy());
}

const app = functionsSite(require(process.cwd())).use(passToEmulator);
const server = app.listen(Number(port), host, () => console.log('Listening'));
// Closing an idle connection would race with a client that is just reusing it.
server.keepAliveTimeout = 0;
