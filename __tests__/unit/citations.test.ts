import fc from 'fast-check';
import { atOnce } from '~/lib/async/steps';
import { citationAsBibtex } from '~/lib/citations/bibtex';
import { citationOf } from '~/lib/citations/citation';
import { addressOfPassage, citedQuotation } from '~/lib/citations/quotation';
import { citationAsRis } from '~/lib/citations/ris';
import { describeReport } from '~/lib/export/report';
import { reportAsMarkdown } from '~/lib/export/report-markdown';
import { makeExtraction } from '../factories/extraction';

// Citation.js can look references up, which is not wanted here.
jest.mock('../../node_modules/@citation-js/core/lib/util/fetchFile', () => ({}));
const { Cite } = jest.requireActual('@citation-js/core');
jest.requireActual('@citation-js/plugin-bibtex');
jest.requireActual('@citation-js/plugin-ris');

const paper = makeExtraction({
  meta: [
    ['citation_title', 'Frost & DNA in 40% of pears'],
    ['citation_author', 'Müller, Zoë'],
    ['citation_author', 'A. B. van Dijk'],
    ['citation_journal_title', 'Orchard Letters'],
    ['citation_publication_date', '2026/5/4'],
    ['citation_volume', '12'],
    ['citation_issue', '3'],
    ['citation_firstpage', '101'],
    ['citation_lastpage', '118'],
    ['DC.Identifier', 'https://doi.org/10.5555/a_b.1'],
  ].map(([key, value]) => ({ group: 'meta', key, value })),
});

describe.each([
  ['BibTeX', citationAsBibtex, '@biblatex/text'],
  ['RIS', citationAsRis, '@ris/file'],
])('Citation.js reads our %s', (_name, write, forceType) => {
  const readBack = (page) => new Cite(write(citationOf(page)), { forceType }).data;

  test('of a paper', () => {
    expect(readBack(paper)).toMatchObject([
      {
        type: 'article-journal',
        title: 'Frost & DNA in 40% of pears',
        author: [
          { family: 'Müller', given: 'Zoë' },
          { family: expect.stringContaining('Dijk'), given: 'A. B.' },
        ],
        'container-title': 'Orchard Letters',
        issued: { 'date-parts': [[2026, 5, 4]] },
        page: '101-118',
        DOI: '10.5555/a_b.1',
        URL: 'https://journal.example/orchard',
      },
    ]);
  });

  test('as one entry with its title, whatever signs the page uses', () => {
    const signs = fc.array(fc.constantFrom(...'{}\\%$#&_^~@,="梨', '\nER  - \nTY  - BOOK', '@book{a,'), {
      maxLength: 6,
    });
    fc.assert(
      fc.property(signs, (parts) => {
        const title = ['a', ...parts, 'b'].join(' ');
        const entries = readBack(makeExtraction({ title, author: title }));
        expect(entries).toMatchObject([{ title: title.replace(/\s+/g, ' '), URL: 'https://journal.example/orchard' }]);
      }),
    );
  });
});

test('front matter has what a paper states of itself', () => {
  expect(atOnce(reportAsMarkdown(describeReport(paper, 'article')))).toContain(
    'doi: "10.5555/a_b.1"\njournal: "Orchard Letters"\nvolume: "12"\nissue: "3"\npages: "101-118"\n',
  );
});

test('a cited quotation has its author, title, date and an address that opens at it', () => {
  const page = makeExtraction({ author: 'Orchard desk', publishedAt: '2026-05-14T23:30:00-07:00' });
  expect(citedQuotation(citationOf(page), { prefix: '', exact: 'A pear is ripe.', suffix: '' })).toBe(
    '“A pear is ripe.”\n\n— Orchard desk, “Notes from the orchard”, journal.example, 14 May 2026\n' +
      'https://journal.example/orchard#:~:text=A%20pear%20is%20ripe%2E',
  );
});

test.each([
  ['ost of the bl|ossoms op|en each May and Ju', '', '#:~:text=of%20the-,blossoms%20open,-each%20May%20and'],
  [
    'end.\n\n|In May[1], a half-ripe, hard|\n\nNext',
    '#/route',
    '#/route:~:text=In%20May,%2C%20a%20half%2Dripe%2C%20hard',
  ],
  ['|a b c d e f g h i j k|', '#:~:text=old', '#:~:text=a%20b%20c%20d%20e,g%20h%20i%20j%20k'],
])('the text fragment of %j', (passage, fragment, expected) => {
  const [prefix, exact, suffix] = passage.split('|');
  expect(addressOfPassage(`https://a.example/${fragment}`, { prefix, exact, suffix })).toBe(
    `https://a.example/${expected}`,
  );
});
