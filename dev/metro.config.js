// ─── Dev: lets Metro see the app, which is outside this folder ───────────────

const { dirname } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const production = require('../metro.config');

const config = getDefaultConfig(module.path);
config.watchFolders = [dirname(module.path)];
config.transformer.getTransformOptions = production.transformer.getTransformOptions;

module.exports = config;
