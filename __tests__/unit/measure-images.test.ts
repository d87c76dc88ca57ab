import { adaptFetch } from '~/lib/http/adapt-fetch';
import { withFormats } from '~/lib/images/formats';
import { measureImages } from '~/lib/images/measure';
import { sizeLabel } from '~/lib/images/traits';
import { makeExtraction } from '../factories/extraction';
import { jpegHead } from '../factories/picture';
import { openDevice } from '../support/device';
import { png, rangedFile, startSite } from '../support/site';

let site;
beforeEach(async () => (site = await startSite()));
afterEach(() => site.close());

async function measure(images, pageUrl = site.at('/')) {
  const items = makeExtraction({ images: images.map((image) => ({ width: null, height: null, ...image })) }).images;
  const access = { pageUrl, userAgent: 'Test', referrerPolicy: 'same-origin', cookies: [] };
  const onEdit = ({ patch }) =>
    patch.images.forEach((change) =>
      Object.assign(
        items.find(({ id }) => id === change.id),
        change,
      ),
    );
  await measureImages(adaptFetch(fetch), items, access, { onEdit });
  return items;
}

test('asks only for the start of a file, and for more when metadata comes before the size', async () => {
  const padding = Buffer.alloc(5_000_000);
  const plain = rangedFile(Buffer.concat([png(800, 600), padding]));
  const camera = rangedFile(Buffer.concat([jpegHead(4000, 3000, { orientation: 6, metadataSegments: 2 }), padding]));
  Object.assign(site.routes, { '/plain': plain, '/camera': camera });
  expect(await measure([{ src: site.at('/plain') }, { src: site.at('/camera') }])).toMatchObject([
    { width: 800, height: 600, format: 'PNG' },
    { width: 3000, height: 4000, format: 'JPEG' },
  ]);
  expect([plain.bytesSent, camera.bytesSent]).toEqual([16 * 1024, 192 * 1024]);
});

test('stops reading from a server that ignores ranges and never ends', async () => {
  site.routes['/endless'] = (_, response) => void response.write(jpegHead(50, 40, { metadataSegments: 5 }));
  expect(await measure([{ src: site.at('/endless') }])).toMatchObject([{ width: 50, height: 40 }]);
});

test('requests nothing for a picture that the view had loaded, or that holds its own bytes', async () => {
  const inlineData = `data:image/png;base64,${png(7, 5).toString('base64')}`;
  const images = [
    { src: site.at('/a-9x9.png'), width: 9, height: 9 },
    { src: inlineData },
    { src: 'blob:gone', inlineData },
  ];
  expect((await measure(images)).map(({ width }) => width)).toEqual([9, 7, 7]);
  expect(site.requests).toEqual([]);
});

test('leaves the size unknown for a missing file, a page, and a file: address', async () => {
  site.routes['/page'] = '<p>Sign in</p>';
  const images = await measure([{ src: site.at('/gone') }, { src: site.at('/page') }, { src: 'file:///drafts/a.png' }]);
  expect(images.map(({ width, height }) => width ?? height)).toEqual([null, null, null]);
  expect(images.map(sizeLabel)).toEqual(['Status 404', 'Size unknown', 'Size unknown']);
});

test('does not go to a private address for a public page', async () => {
  expect(await measure([{ src: site.at('/a-9x9.png') }], 'https://journal.example/')).toMatchObject([{ width: null }]);
  expect(site.requests).toEqual([]);
});

test('settles on the largest file where the page gives no sizes, and never on a smaller one than was loaded', async () => {
  const variant = (path, width = null) => ({ src: site.at(path), width, density: null });
  const images = await measure([
    { src: site.at('/a-30x20.png'), variants: [variant('/a-30x20.png'), variant('/a-90x60.png')] },
    { src: site.at('/b-10x10.png'), variants: [variant('/b-10x10.png'), variant('/b-50x50.png', 50)] },
    {
      src: site.at('/c-80x80.png'),
      width: 80,
      height: 80,
      variants: [variant('/c-80x80.png', 80), variant('/c-8x8.png')],
    },
  ]);
  expect(images.map(({ src }) => src)).toEqual(['/a-90x60.png', '/b-50x50.png', '/c-80x80.png'].map(site.at));
});

test('takes the file that a thumbnail links to, unless it is smaller, missing or too large to download', async () => {
  site.routes['/huge'] = rangedFile(Buffer.concat([png(900, 600), Buffer.alloc(21 * 1024 * 1024)]));
  const thumbnails = ['/a-90x60.png', '/a-3x2.png', '/gone', '/huge'].map((path, index) => {
    const src = site.at(`/${index}-30x20.png`);
    return {
      src,
      variants: [
        { src, width: null, density: 2 },
        { src: site.at(path), width: null, density: null, linked: true },
      ],
    };
  });
  expect((await measure(thumbnails)).map(({ width }) => width)).toEqual([90, 30, 30, 30]);
});

test('obeys a picture’s own referrer policy', async () => {
  await measure([{ src: site.at('/a-9x9.png'), referrerPolicy: 'no-referrer' }]);
  expect(site.requests.map(({ headers }) => headers.referer)).toEqual([undefined]);
});

test('finds a loaded picture’s format in its bytes, else in its address, and never requests a tracking pixel', async () => {
  site.routes['/a.jpg'] = { body: png(640, 480) };
  const images = [
    { src: site.at('/a.jpg') },
    { src: site.at('/gone.JPEG?a.png') },
    { src: site.at('/count.gif'), width: 1, height: 1 },
  ];
  const page = makeExtraction({ finalUrl: site.at('/'), images });
  expect((await withFormats(openDevice(), page, page.images)).map(({ format }) => format)).toEqual([
    'PNG',
    'JPEG',
    'GIF',
  ]);
  expect(site.requests).toHaveLength(2);
});
