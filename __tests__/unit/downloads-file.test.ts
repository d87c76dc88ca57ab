import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { folderFiles } from '~/desktop/services/files';
import { downloadImage, downloadSource } from '~/lib/downloads/download-file';
import { downloadFolder } from '~/lib/downloads/folder';
import { STALL_MS } from '~/lib/downloads/transfer';
import { adaptFetch } from '~/lib/http/adapt-fetch';
import { MAX_FILE_BYTES, MEGABYTE } from '~/types/limits';
import { jpegHead } from '../factories/picture';
import { filesUnder } from '../support/files-under';
import { loopbackOnly } from '../support/network';
import { png, startSite } from '../support/site';
import { tempFolder } from '../support/temp-folder';
import { until } from '../support/until';

const PICTURE = png(40, 30);
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
const padded = (size) => Buffer.concat([PICTURE, Buffer.alloc(size - PICTURE.length)]);

let site, root, services, options;
beforeEach(async () => {
  site = await startSite();
  root = tempFolder();
  const { fetch } = loopbackOnly({ 'journal.example': { port: site.port } });
  services = { fetch: adaptFetch(fetch), files: folderFiles(root), randomId: randomUUID };
  const access = { pageUrl: site.at('/story?p=2'), userAgent: 'Phone/1', cookies: [] };
  options = {
    access: { ...access, referrerPolicy: 'strict-origin-when-cross-origin' },
    folder: downloadFolder(services.files, 'out'),
  };
});
afterEach(() => {
  jest.useRealTimers();
  return site.close();
});

const get = (src, more = {}) => downloadImage(services, { src }, { ...options, ...more });
const contentOf = ({ localPath }) => readFileSync(join(root, localPath));

function serve(route, path = '/file.png') {
  site.routes[path] = route;
  return site.at(path);
}

async function expectRefusal(download, reason) {
  await expect(download).rejects.toThrow(reason);
  expect(filesUnder(root)).toEqual([]);
}

describe('what is kept', () => {
  test('the served bytes, through a redirect and through compression', async () => {
    const body = Buffer.concat([PICTURE, randomBytes(900_000)]);
    serve({ body: gzipSync(body), headers: { 'content-encoding': 'gzip' } }, '/frame');
    const file = await get(serve({ status: 302, headers: { location: site.elsewhere('/frame') } }, '/latest'));
    expect(file).toMatchObject({ localPath: 'out/latest.png', bytes: body.length, format: 'PNG', width: 40 });
    expect(contentOf(file).equals(body)).toBe(true);
    expect(filesUnder(root)).toEqual(['out/latest.png']);
  });

  test.each([
    ['/media/8841', jpegHead(9, 9), '8841.jpg'],
    ['/estuary.jpg', PICTURE, 'estuary.png'],
    ['/resize.php', SVG, 'resize.svg'],
    ['/camera.png', jpegHead(9, 9, { metadataSegments: 9 }), 'camera.jpg'],
  ])('%s gets the extension of its bytes', async (path, body, name) => {
    expect((await get(serve({ body, type: 'image/gif' }, path))).localPath).toBe(`out/${name}`);
  });

  test('files of one name, beside a file that was there', async () => {
    await services.files.append('out/Cover.png', Buffer.from('mine'));
    const sizes = [41, 42, 43];
    const files = await Promise.all(sizes.map((size) => get(serve({ body: png(size, 9) }, `/${size}/cover.png`))));
    expect(files.map(contentOf)).toEqual(sizes.map((size) => png(size, 9)));
    expect(filesUnder(root)).toEqual(['out/Cover.png', 'out/cover-2.png', 'out/cover-3.png', 'out/cover-4.png']);
  });

  test('data: and blob: pictures, with no request', async () => {
    const data = `data:image/png;base64,${PICTURE.toString('base64')}`;
    const blob = await downloadImage(
      services,
      { src: `blob:${site.at('/1')}`, inlineData: data, alt: 'Radar' },
      options,
    );
    expect([blob.localPath, contentOf(blob)]).toEqual(['out/Radar.png', PICTURE]);
    expect(contentOf(await get(`data:image/svg+xml,${encodeURIComponent(SVG)}`)).toString()).toBe(SVG);
    expect(site.requests).toEqual([]);
  });

  test('a file of exactly 20 MB', async () => {
    expect((await get(serve({ body: padded(MAX_FILE_BYTES) }))).bytes).toBe(MAX_FILE_BYTES);
  });

  test('a slow file that keeps coming', async () => {
    jest.useFakeTimers();
    const pieces = [...[...PICTURE.subarray(0, 25)].map((byte) => Uint8Array.of(byte)), PICTURE.subarray(25)];
    async function read() {
      jest.advanceTimersByTime(STALL_MS - 1);
      return pieces.shift() ?? null;
    }
    services.fetch = async () => ({ status: 200, headers: [], read });
    expect(contentOf(await get(site.at('/slow.png')))).toEqual(PICTURE);
  });

  test('a source, even an empty one or one with the wrong type', async () => {
    const script = await downloadSource(services, { kind: 'js', url: serve('<!--\nrun()', '/app.min.js') }, options);
    const sheet = await downloadSource(services, { kind: 'css', url: serve('', '/') }, options);
    expect([script.localPath, sheet.localPath, sheet.bytes]).toEqual(['out/app.min.js', 'out/style.css', 0]);
  });
});

test('it asks as the page would, with cookies chosen again at each redirect', async () => {
  options.access.cookies = [{ name: 'visit', value: 'tide', host: 'localhost', path: '/', secure: false }];
  serve({ status: 302, headers: { location: site.at('/back-9x9.png') } }, '/away');
  await get(serve({ status: 302, headers: { location: site.elsewhere('/away') } }));
  expect(site.requests.map(({ headers }) => [headers['user-agent'], headers.referer, headers.cookie])).toEqual([
    ['Phone/1', site.at('/story?p=2'), 'visit=tide'],
    ['Phone/1', site.at('/'), undefined],
    ['Phone/1', site.at('/'), 'visit=tide'],
  ]);
});

describe('what leaves a reason and no file', () => {
  test.each([
    ['a missing file', { status: 404, body: PICTURE }, /status 404/],
    ['part of a file', { status: 206, body: PICTURE }, /status 206/],
    ['an empty answer', { type: 'image/png' }, /not an image/],
    ['a web page', { type: 'image/png', body: `<!doctype html><p>Sign in ${SVG}` }, /not an image/],
    ['a redirect loop', { status: 302, headers: { location: '/file.png' } }, /endless loop/],
    ['a redirect to a file', { status: 302, headers: { location: 'file:///made-up.png' } }, /Only http/],
  ])('%s', (_name, route, reason) => expectRefusal(get(serve(route)), reason));

  test('a file: address', () => expectRefusal(get('file:///made-up/quay.png'), /Only http/));

  test('a web page served as a source', () => {
    const url = serve('\n<!-- portal -->\n<!DOCTYPE html><p>Sign in', '/site.css');
    return expectRefusal(downloadSource(services, { kind: 'css', url }, options), /web page/);
  });

  test('a private address that a public page names or redirects to', async () => {
    options.access.pageUrl = 'http://journal.example/';
    serve({ status: 302, headers: { location: site.at('/inside-9x9.png') } });
    await expectRefusal(get(site.at('/inside-9x9.png')), /private address/);
    await expectRefusal(get('http://journal.example/file.png'), /private address/);
    expect(site.requests.map(({ path }) => path)).toEqual(['/file.png']);
  });

  test('over 20 MB once decoded', () => {
    const route = { body: gzipSync(padded(MAX_FILE_BYTES + 1)), headers: { 'content-encoding': 'gzip' } };
    return expectRefusal(get(serve(route)), /over 20 MB/);
  });

  test('an endless file, whose transfer is stopped', async () => {
    let isClosed = false;
    const address = serve((_request, response) => {
      response.on('close', () => (isClosed = true)).on('drain', () => response.write(Buffer.alloc(MEGABYTE)));
      response.write(padded(MEGABYTE));
    });
    await expectRefusal(get(address), /over 20 MB/);
    await until(() => isClosed);
  });

  test.each([{}, { 'content-length': 2 * MEGABYTE }])('a cut connection (%j)', (headers) => {
    const address = serve((_request, response) => {
      response.writeHead(200, headers).write(padded(MEGABYTE), () => response.destroy());
    });
    return expectRefusal(get(address), /was cut/);
  });

  test('a stall', () => {
    const address = serve((_request, response) => void response.write(padded(MEGABYTE)));
    return expectRefusal(get(address, { stallMs: 500 }), /Timed out/);
  });

  test('Cancel, while the file has only a temporary name', async () => {
    const controller = new AbortController();
    const download = get(
      serve((_request, response) => void response.write(padded(MEGABYTE))),
      { signal: controller.signal },
    );
    await until(() => filesUnder(root).length);
    expect(filesUnder(join(root, 'out'))).toEqual([]);
    controller.abort();
    await expectRefusal(download, 'Cancelled.');
  });

  test('a full disk', () => {
    const { append } = services.files;
    services.files.append = async (path, bytes) => {
      await append(path, bytes.subarray(0, 10));
      throw new Error('ENOSPC: no space left on device, write');
    };
    return expectRefusal(get(serve({ body: padded(MEGABYTE) })), /out of storage/);
  });
});

test.each([
  ['PNG', PICTURE],
  ['JPEG', Buffer.concat([jpegHead(40, 30), Buffer.from('ffe20004ffd9ffda00020102030405060708090affd9', 'hex')])],
  ['GIF', Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64')],
  ['WebP', Buffer.from('UklGRiIAAABXRUJQVlA4IBYAAAAwAQCdASoBAAEADsD+JaQAA3AAAAAA', 'base64')],
])('a %s of no declared length is kept only if it is whole', async (format, file) => {
  const closingAfter = (bytes) =>
    serve(({ socket }) => void socket.end(Buffer.concat([Buffer.from('HTTP/1.0 200 OK\r\n\r\n'), bytes])));
  await expect(get(closingAfter(file.subarray(0, -9)))).rejects.toThrow('only a part of the file');
  expect(await get(closingAfter(file))).toMatchObject({ format, bytes: file.length });
});

test('a picture’s or source’s own referrer policy outranks the page’s', async () => {
  await downloadImage(services, { src: site.at('/a-9x9.png'), referrerPolicy: 'no-referrer' }, options);
  await downloadSource(services, { kind: 'js', url: serve('go()', '/a.js'), referrerPolicy: 'origin' }, options);
  expect(site.requests.map(({ headers }) => headers.referer)).toEqual([undefined, site.at('/')]);
});
