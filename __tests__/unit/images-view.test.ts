import fc from 'fast-check';
import Papa from 'papaparse';
import { imagesCsv } from '~/lib/images/csv';
import { shownSize } from '~/lib/images/fit';
import { adequateAddress } from '~/lib/images/variants';
import { EVERY_IMAGE, filterCounts, parseView, viewImages } from '~/lib/images/view';
import { makeExtraction } from '../factories/extraction';

const { images } = makeExtraction({
  images: [
    { src: 'broken', width: null, height: null, alt: null },
    { src: 'rule', width: 600, height: 2, alt: '' },
    { src: 'photo', width: 1200, height: 800 },
    { src: 'icon', width: 32, height: 32, alt: null, kind: 'icon', inArticle: false },
    { src: 'banner', width: 800, height: 1200, alt: null, kind: 'background', inArticle: false },
  ],
});

test.each([
  [{}, 'broken rule photo icon banner'],
  [{ inArticle: true }, 'broken rule photo'],
  [{ missingAlt: true }, 'broken'],
  [{ hideTiny: true }, 'broken photo banner'],
  [{ kind: 'img', missingAlt: true }, 'broken'],
  [{ sort: 'largest' }, 'photo banner rule icon broken'],
  [{ sort: 'smallest' }, 'icon rule photo banner broken'],
])('the view %j shows %s', (view, names) => {
  expect(viewImages(images, parseView(JSON.stringify(view))).map(({ src }) => src)).toEqual(names.split(' '));
});

test('a damaged view shows everything', () => {
  for (const json of [undefined, '{', 'null', '{"kind":7}']) expect(parseView(json)).toEqual(EVERY_IMAGE);
});

test('counts take the other filters into account', () => {
  expect(filterCounts(images, { ...EVERY_IMAGE, missingAlt: true })).toEqual({
    inArticle: 1,
    missingAlt: 1,
    hideTiny: 0,
    kinds: { all: 1, img: 1, background: 0, icon: 0, svg: 0, poster: 0, social: 0 },
  });
});

test('the smallest adequate variant is chosen, by width or by density', () => {
  const offer = (field, values) => ({
    src: 'full',
    width: 1600,
    variants: Object.entries(values).map(([src, value]) => ({ src, width: null, density: null, [field]: value })),
  });
  for (const image of [
    offer('width', { medium: 800, full: 1600, small: 400, unknown: null }),
    offer('density', { small: 1, medium: 2, full: 4 }),
  ]) {
    const chosen = [100, 400, 401, 900, Infinity].map((pixels) => adequateAddress(image, pixels));
    expect(chosen).toEqual(['small', 'small', 'medium', 'full', 'full']);
  }
});

test('a picture of any size fits its frame and never vanishes', () => {
  const side = fc.integer({ min: 1, max: 30_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const size = shownSize({ width, height }, { width: 170, height: 128 });
      expect(size.width >= 1 && size.width <= 170 && size.height >= 1 && size.height <= 128).toBe(true);
    }),
  );
});

test('the CSV tells the alt states apart, shortens embedded files, and holds no formula', () => {
  const odd = { ...images[2], src: `data:image/png;base64,${'A'.repeat(40_000)}`, alt: '=SUM(A1), "quoted"\nline' };
  const { data } = Papa.parse(imagesCsv([images[0], images[1], odd]).trim(), { header: true });
  expect(data).toMatchObject([
    { Address: 'broken', Width: '', 'Alt state': 'missing', Kind: 'img' },
    { Width: '600', Height: '2', 'Alt state': 'decorative' },
    { Address: 'data:image/png;base64,…', 'Alt state': 'written', 'Alt text': `'${odd.alt}` },
  ]);
});
