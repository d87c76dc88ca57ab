import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { tempFolder } from '../support/temp-folder';

test('builds again exactly when a source or a bundle has changed', () => {
  const root = tempFolder();
  const write = (path, text) => writeFileSync(join(root, path), text);
  mkdirSync(join(root, 'collector/watcher'), { recursive: true });
  cpSync('scripts', join(root, 'scripts'), { recursive: true });
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
  mkdirSync(join(root, 'viewer'));
  for (const name of readdirSync('viewer'))
    if (name !== 'dist') symlinkSync(resolve('viewer', name), join(root, 'viewer', name));
  write('collector/watcher/index.ts', '');
  write('collector/sign-in.ts', '');
  write('collector/index.ts', `import './part';`);
  write('collector/part.ts', `alert('first')`);
  function build() {
    execFileSync('node', ['scripts/build.mjs', 'collector'], { cwd: root });
    return readFileSync(join(root, 'collector/dist/scripts.json'), 'utf8');
  }

  expect(build()).toContain('first');
  write('collector/part.ts', `alert('other')`);
  expect(build()).toContain('other');
  rmSync(join(root, 'collector/dist/collector.js'));
  expect(build()).toContain('other');
  // With nothing to do, it needs no esbuild.
  rmSync(join(root, 'node_modules'));
  expect(build()).toContain('other');
});
