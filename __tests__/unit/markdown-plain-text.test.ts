import fc from 'fast-check';
import { countWords } from '~/collector/writing/word-count';
import { formulaText } from '~/lib/text/formula-text';
import { proseScript } from '~/lib/text/scripts';

test.each([
  ['\\frac{1}{2}mv^2', '(1/2)mv²'],
  ['2\\frac12', '2(1/2)'],
  ['\\frac{a+b}{c} = d', '(a+b)/c = d'],
  ['\\sqrt[3]{x+1}', '³√(x+1)'],
  ['\\left( \\alpha_{i,j} \\right)^{-1}', '(α_(i,j))⁻¹'],
  ['90^\\circ \\text{ or } f^\\prime', '90° or f′'],
  ['\\begin{bmatrix} 1 & 0 \\\\ 0 & 1 \\end{bmatrix}', '[1 0; 0 1]'],
  ['\\mine{a}{b}', '\\mine{a}{b}'],
])('the formula %s reads %s', (tex, text) => expect(formulaText(tex)).toBe(text));

test('any TeX, however broken or deep, gives a line of text', () => {
  const piece = fc.constantFrom(...'{}^_\\[]&x1 ', '\\frac', '\\sqrt', '\\text', '\\hat', '\\begin{');
  fc.assert(fc.property(fc.array(piece), (pieces) => !formulaText(pieces.join('')).includes('undefined')));
  expect(formulaText(`${'{'.repeat(50_000)}x`)).toContain('x');
});

test.each([
  ['10', 'sup', '6', '⁶'],
  ['CO', 'sub', '2', '₂'],
  ['2', 'sup', 'k+1', '^(k+1)'],
  ['21', 'sup', 'st', 'st'],
  ['XIX', 'sup', 'e', 'e'],
  ['x', 'sup', 'a', '^a'],
  ['Brand', 'sup', '®', '®'],
])('after %s, the %s %s reads %s', (before, tag, script, text) => expect(proseScript(tag, script, before)).toBe(text));

test('words are counted as Intl.Segmenter counts them', () => {
  const segmenter = new Intl.Segmenter('en', { granularity: 'word' });
  const piece = fc.constantFrom(
    ...' \n\t.,:;\'’"-–/()$%•²€_',
    ...['a', 'pear', 'Ünï', 'груша', 'αβ', '1', '42', '🍐', ' 果樹園は南にある。', ' สวนผลไม้ ', ' بستان ', ' 과수원 '],
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 20 }), (pieces) => {
      const text = pieces.join('');
      expect(countWords(text)).toBe([...segmenter.segment(text)].filter(({ isWordLike }) => isWordLike).length);
    }),
    { numRuns: 2000 },
  );
});
