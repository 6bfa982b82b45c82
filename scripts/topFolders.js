// ─── Scripts: the folders that imports name as #folder/… ─────────────────────

const { paths } = require('../tsconfig.json').compilerOptions;

module.exports = { TOP_FOLDERS: Object.keys(paths).map((alias) => alias.match(/\w+/)[0]) };
