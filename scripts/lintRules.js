// ─── Scripts: the project's own lint rules ───────────────────────────────────

const { dirname, join, relative, sep } = require('node:path');

const { TOP_FOLDERS } = require('./topFolders');

const banner = {
  create: (context) => ({
    Program(node) {
      if (!context.sourceCode.text.startsWith('// ─── ')) {
        context.report({ node, message: 'Open the file with a one-line banner.' });
      }
    },
  }),
};

/** TypeScript offers all that a browser has. Add a name only once Hermes or Expo is seen to have it. */
const PHONE_GLOBALS = `
  Array ArrayBuffer Boolean Date Error Infinity Intl JSON Map Math NaN Number Object Promise Reflect
  RegExp Set String Symbol Uint8Array WeakMap WeakSet decodeURIComponent encodeURIComponent
  globalThis parseFloat parseInt undefined
  AbortController FileReader Response TextDecoder TextEncoder URL URLSearchParams WebSocket
  cancelAnimationFrame clearInterval clearTimeout fetch performance process queueMicrotask
  requestAnimationFrame require setInterval setTimeout structuredClone
  MediaStream RTCPeerConnection RTCRtpReceiver navigator`.split(/\s+/);

const phoneGlobals = {
  create: (context) => ({
    Program() {
      const { through, variables } = context.sourceCode.scopeManager.globalScope;
      const uses = [...through, ...variables.flatMap(({ references }) => references)];
      for (const { identifier: node, isValueReference } of uses) {
        if (!isValueReference || PHONE_GLOBALS.includes(node.name)) continue;
        context.report({ node, message: `A phone is not known to have ${node.name}.` });
      }
    },
  }),
};

const topFolderImports = {
  meta: { fixable: 'code' },
  create: ({ cwd, filename, report }) => ({
    ':matches(ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration) > Literal'(
      node,
    ) {
      if (!node.value.startsWith('../')) return;
      const [ownFolder] = relative(cwd, filename).split(sep);
      const target = relative(cwd, join(dirname(filename), node.value)).split(sep);
      if (target[0] === ownFolder || !TOP_FOLDERS.includes(target[0])) return;

      const wanted = `'#${target.join('/')}'`;
      report({
        node,
        message: `Import ${wanted}.`,
        fix: (fixer) => fixer.replaceText(node, wanted),
      });
    },
  }),
};

module.exports = { banner, 'phone-globals': phoneGlobals, 'top-folder-imports': topFolderImports };
