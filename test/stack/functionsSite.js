// ─── Test stack: a bundle’s HTTP and scheduled functions, at the emulator’s paths ───

const express = require('express');

const parsing = {
  limit: '32mb',
  verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
};
const parsers = [express.json(parsing), express.raw({ ...parsing, type: '*/*' })];

function functionsSite(functions) {
  const app = express();
  for (const [name, handler] of Object.entries(functions)) {
    const { httpsTrigger, callableTrigger, scheduleTrigger } = handler.__endpoint;
    if (httpsTrigger || callableTrigger) app.use(`/:project/:region/${name}`, parsers, handler);
    if (scheduleTrigger) app.use(`/:project/:region/${name}-0`, handler);
  }
  return app;
}

module.exports = { functionsSite };
