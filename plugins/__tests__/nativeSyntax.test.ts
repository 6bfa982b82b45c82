// ─── Tests: a syntax check of the native sources, which compiles nothing ─────

import { readdirSync, readFileSync } from 'node:fs';
import { extname } from 'node:path';

import { Language, Parser, Query } from 'web-tree-sitter';

import { fromRoot } from '#scripts/paths';

const GRAMMARS: Record<string, string> = {
  '.java': 'tree-sitter-java/tree-sitter-java.wasm',
  '.kt': '@tree-sitter-grammars/tree-sitter-kotlin/tree-sitter-kotlin.wasm',
  '.m': 'tree-sitter-objc/tree-sitter-objc.wasm',
  // Swift's own package has no WebAssembly, and its install downloads a program.
  '.swift': '@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm',
};

const read = (path: string) => readFileSync(fromRoot(path), 'utf8');
const filesIn = (folder: string) =>
  readdirSync(fromRoot(folder), { recursive: true }).map((name) => `${folder}/${name}`);

const OWN_SOURCES = ['plugins', 'modules']
  .flatMap(filesIn)
  .filter((path) => GRAMMARS[extname(path)]);
const PATCHED_SOURCES = filesIn('patches')
  .flatMap((patch) => read(patch).match(/(?<=^\+\+\+ b\/).*/gm) ?? [])
  .filter((path) => GRAMMARS[extname(path)]);

/** For want of a preprocessor: keeps both arms of a conditional, and spells out React's macros. */
function expandMacros(source: string) {
  return source
    .replace(/^#(if|else|endif).*|^RCT_EXPORT_MODULE.*/gm, '')
    .replace(/RCT_(?:EXPORT_METHOD\(|REMAP_METHOD\(\w+,)([^{]*)\)(?=\s*\{)/g, '- (void)$1');
}

async function syntaxErrorLines(source: string, extension: string) {
  const language = await Language.load(readFileSync(fromRoot('node_modules', GRAMMARS[extension])));
  const { rootNode } = new Parser().setLanguage(language).parse(expandMacros(source))!;
  if (!rootNode.hasError) return [];
  const faults = new Query(language, '[(ERROR) (MISSING)] @fault').captures(rootNode);
  return faults.map(({ node }) => node.startPosition.row + 1);
}

beforeAll(() => Parser.init());

test.each([...OWN_SOURCES, ...PATCHED_SOURCES])('%s has no syntax error', async (path) => {
  expect(await syntaxErrorLines(read(path), extname(path))).toEqual([]);
});

test.each(Object.keys(GRAMMARS))('a lost brace in a %s file is found', async (extension) => {
  const path = [...OWN_SOURCES, ...PATCHED_SOURCES].find((each) => extname(each) === extension)!;
  expect(await syntaxErrorLines(read(path).replace('{', ''), extension)).not.toEqual([]);
});
