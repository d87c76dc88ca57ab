import fc from 'fast-check';
import { inlinePieces } from '~/lib/article/pieces';
import { picturesIn, readdressPictures, relabelNotes } from '~/lib/article/rewrite';
import { articleHtml } from '~/lib/export/article-html';
import { linkTitle } from '~/lib/text/markdown-escape';
import { collapseSpaces } from '~/lib/text/spaces';
import { someText, spansIn } from '../support/reader-rows';

const SRC = 'https://journal.example/harbour.png';
const titled = (caption, src = SRC) => `![Boats](${src} ${linkTitle(caption)})`;
const captions = someText.map(collapseSpaces).filter(Boolean);

test('a picture’s title is its caption, whatever it holds, also in a link', () => {
  fc.assert(
    fc.property(captions, (caption) => {
      const picture = { text: 'Boats', picture: SRC, caption };
      expect(spansIn(`${titled(caption)}${titled('Next')}`)).toEqual([picture, { ...picture, caption: 'Next' }]);
      expect(spansIn(`[${titled(caption)}](${SRC})`)).toEqual([{ ...picture, href: SRC }]);
    }),
    { examples: [['ends in \\'], ['a] b'], ['(a) b) &amp; &#97; $5 "c"']] },
  );
});

test('a picture keeps its title when it is given another address, and nothing in a title is a footnote', () => {
  fc.assert(
    fc.property(captions, (caption) => {
      expect(picturesIn(titled(caption))).toEqual([SRC]);
      expect(readdressPictures(titled(caption), () => 'images/a.png')).toBe(titled(caption, 'images/a.png'));
    }),
  );
  expect(relabelNotes(`![](${SRC} "See [^1]") [^1]`, () => '2')).toBe(`![](${SRC} "See [^1]") [^2]`);
});

test('a long paragraph is not cut inside a title', () => {
  const picture = titled('The harbour at dawn. Boats, nets. © Agency');
  expect(inlinePieces(picture.repeat(60))).toHaveLength(1);
});

test('the PDF prints the caption under its picture, as text', () => {
  expect(articleHtml(titled('<b>Dawn</b> © Agency'), new Map([[SRC, 'data:,']]))).toMatch(
    /<img [^>]*><span class="caption quiet">&[^<]*Dawn[^<]*© Agency<\/span>/,
  );
});
