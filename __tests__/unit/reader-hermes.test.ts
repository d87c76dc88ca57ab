import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import hljs from 'highlight.js/lib/core';
import { codeHtml } from '~/lib/article/code-colours';
import { tempFolder } from '../support/temp-folder';

const FOLDERS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const compiler = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  FOLDERS[process.platform],
  'hermesc',
);
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

function compile(patterns) {
  const file = join(tempFolder(), 'patterns.js');
  writeFileSync(file, `globalThis.patterns = [${patterns.join(',\n')}];`);
  return spawnSync(compiler, ['-emit-binary', '-out', `${file}.hbc`, file], { encoding: 'utf8' }).stderr;
}

// highlight.js builds its patterns as it runs, so compiling the app's bundle never checks them.
(hasCompiler ? test : test.skip)('Hermes accepts every pattern that highlight.js builds', () => {
  const patterns = [];
  const original = RegExp;
  globalThis.RegExp = new Proxy(original, {
    construct: (_, parts) => (patterns[patterns.length] = new original(...parts)),
  });
  try {
    codeHtml('a', 'js');
    for (const language of hljs.listLanguages()) codeHtml('a = "b"', language);
  } finally {
    globalThis.RegExp = original;
  }
  expect(patterns.length).toBeGreaterThan(25);
  expect(compile(patterns)).toBe('');
  expect(compile(['/\\p{Nonsense}/u'])).toMatch(/error/);
});
