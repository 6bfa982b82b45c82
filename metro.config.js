// ─── Config: the production bundler ──────────────────────────────────────────

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// These are built into the code, and Metro's cache would otherwise keep an earlier build's values.
const builtInSettings = Object.entries(process.env).filter(([name]) =>
  /^EXPO_PUBLIC_(FIREBASE|PRIVACY)_/.test(name),
);
config.cacheVersion += builtInSettings.sort().join();

// A file runs when it is first used, not when the app starts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
