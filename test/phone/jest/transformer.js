// ─── Phone tests: Babel where a file needs it, and the much faster SWC elsewhere ───

const swcJest = require('@swc/jest');
const babelJest = require('babel-jest').default;
const expoPreset = require('jest-expo/jest-preset');

const [, babelOptions] = expoPreset.transform['\\.[jt]sx?$'];
const babel = babelJest.createTransformer(babelOptions);

const swc = (lazy) =>
  swcJest.createTransformer({
    jsc: {
      target: 'es2022',
      parser: { syntax: 'typescript', tsx: true },
      transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
    },
    module: { type: 'commonjs', lazy },
  });
const atOnce = swc(false);
/** As in the bundle, a file runs when it is first used: see metro.config.js. */
const atFirstUse = swc({ patterns: ['.*'] });

function transformerFor(source, path) {
  const hasWorklets =
    !path.includes('node_modules') && /from 'react-native-(reanimated|worklets)'/.test(source);
  if (hasWorklets || source.includes('@flow')) return babel;
  return /test.phone/.test(path) ? atOnce : atFirstUse;
}

module.exports = {
  getCacheKey: (source, path, options) =>
    transformerFor(source, path).getCacheKey(source, path, options),
  process: (source, path, options) => transformerFor(source, path).process(source, path, options),
};
