import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Lexer } from 'marked';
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

// marked builds its patterns as it starts, so compiling the app's bundle never checks them.
(hasCompiler ? test : test.skip)('Hermes accepts every pattern that marked builds', () => {
  const { block, inline } = Lexer.rules;
  const patterns = [...Object.values(block.gfm), ...Object.values(inline.gfm)].filter((rule) => rule.source);
  expect(patterns.length).toBeGreaterThan(25);
  expect(compile(patterns)).toBe('');
  expect(compile(['/\\p{Nonsense}/u'])).toMatch(/error/);
});
