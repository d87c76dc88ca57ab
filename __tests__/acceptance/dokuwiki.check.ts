// A private wiki on Debian's `dokuwiki`, with `php-cli`. `npm run test:dokuwiki` runs it.
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { PARAGRAPHS } from '../factories/page';
import { openApp } from '../support/app';
import { filesUnder } from '../support/files-under';
import { readerOf } from '../support/reader';
import { png } from '../support/site';
import { tempFolder } from '../support/temp-folder';
import { until } from '../support/until';

const PASSWORD = 'quince-jelly-77';
const folder = tempFolder();
const FILES = {
  'prepend.php': `<?php define('DOKU_CONF', '${folder}/'); define('DOKU_FARM', 'virtual');`,
  'local.php': `<?php $conf['savedir'] = '${folder}'; $conf['useacl'] = 1; $conf['updatecheck'] = 0; $conf['dnslookups'] = 0;`,
  'plugins.local.php': `<?php $plugins['testing'] = 0;`,
  'acl.auth.php': '* @ALL 0\n* @user 1\n',
  'users.auth.php': `reader:${createHash('md5').update(PASSWORD).digest('hex')}:Reader:reader@wiki.example:user\n`,
  'media/press.png': png(320, 200),
  ...Object.fromEntries(
    ['Pears', 'Quinces'].map((name) => [
      `pages/${name.toLowerCase()}.txt`,
      [`====== ${name} ======`, ...PARAGRAPHS, '{{press.png|The press}}'].join('\n\n'),
    ]),
  ),
};

let php, app;
let log = '';
beforeAll(async () => {
  for (const name of 'attic cache index locks log media media_attic media_meta meta pages sessions tmp'.split(' ')) {
    mkdirSync(join(folder, name));
  }
  for (const [path, content] of Object.entries(FILES)) writeFileSync(join(folder, path), content);
  const settings = ['-d', `auto_prepend_file=${folder}/prepend.php`, '-d', `session.save_path=${folder}/sessions`];
  php = spawn('php', [...settings, '-S', '127.0.0.1:0', '-t', '/usr/share/dokuwiki']);
  php.stderr.on('data', (text) => (log += text));
  await until(() => log.includes('started'));
  app = await openApp({ hosts: { 'wiki.example': { port: Number(/127.0.0.1:(\d+)/.exec(log)[1]) } } });
});
afterAll(async () => {
  php.kill();
  await app?.close();
});

test('a private wiki gives its articles and pictures after one sign-in, and none of its secrets are stored', async () => {
  await app.extract('http://wiki.example/doku.php?id=pears');
  await app.text('This site asks you to sign in.').waitFor();
  await until(async () => !(await app.query('SELECT 1 FROM pending_work')).length);
  log = '';
  await app.button('Open page').click();
  // The wiki puts the focus in its first field before the browser asks for its icon.
  await until(() => log.includes('favicon.ico'));
  await app.field('Live page').pressSequentially('reader');
  await app.page.keyboard.press('Tab');
  await app.page.keyboard.type(`${PASSWORD}\n`);
  await until(() => log.includes('POST'));
  await app.button('Extract this page').click();
  await readerOf(app).getByRole('img', { name: 'The press' }).waitFor();
  await app.save();
  await app.back();
  await app.extract('http://wiki.example/doku.php?id=quinces');
  await readerOf(app).getByRole('img', { name: 'The press' }).waitFor();
  await app.save();

  expect(
    filesUnder(app.dataFolder).filter((path) =>
      readFileSync(join(app.dataFolder, path)).equals(FILES['media/press.png']),
    ),
  ).not.toEqual([]);
  const sessions = filesUnder(join(folder, 'sessions')).map((name) => name.replace('sess_', ''));
  const stored = (await app.query('SELECT gzip FROM captures')).map(({ gzip }) => gunzipSync(gzip)).join();
  expect([PASSWORD, ...sessions].filter((secret) => stored.includes(secret))).toEqual([]);
  expect(stored).toContain(PARAGRAPHS[0]);
  expect(stored).not.toMatch(/sectok.{1,12}[\da-f]{32}/);
});
