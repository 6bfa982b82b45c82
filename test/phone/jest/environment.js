// ─── Phone tests: React Native's environment, with a door to plain Node ──────

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');

// Loaded once for each worker.
let outside;
let stackSettings;

/** The Admin SDK, sockets and scripted phones need Node's own globals and must outlive a launch. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  ownSettings = { ...process.env };

  async setup() {
    await super.setup();
    if (!outside) {
      outside = tsx.require('../outside/index.ts', module.filename);
      stackSettings = { ...process.env };
    }
    Object.assign(process.env, stackSettings);
    this.global.outside = outside;
  }

  async teardown() {
    // The worker hands its settings to whichever test file it runs next.
    for (const name of Object.keys(process.env)) delete process.env[name];
    Object.assign(process.env, this.ownSettings);
    await super.teardown();
  }
};
