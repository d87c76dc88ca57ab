import fc from 'fast-check';
import Papa from 'papaparse';
import { atOnce } from '~/lib/async/steps';
import { auditAsCsv, pageAuditOf } from '~/lib/audit/across-pages';
import { auditPage, RULES } from '~/lib/audit/audit';
import { compareFindings } from '~/lib/audit/compare';
import { readForAudit } from '~/lib/audit/read-page';
import { readStoredMarkup } from '~/lib/audit/stored-markup';
import { describeShare, weightOf } from '~/lib/audit/weight';
import { describeReport } from '~/lib/export/report';
import { reportAsMarkdown } from '~/lib/export/report-markdown';
import { makeExtraction } from '../factories/extraction';
import { PARAGRAPHS } from '../factories/page';
import { openDevice } from '../support/device';
import { released, unpackReleasedDevice } from '../support/released-data';
import { tempFolder } from '../support/temp-folder';

const at = (path) => `https://journal.example/${path}`;
const header = (name, value) => ({ headers: [{ name, value }] });
const BROKEN = { href: at('gone'), checkResult: { outcome: 'broken', status: 404, finalUrl: null, reason: null } };

function outcome(rule, overrides) {
  const audit = auditPage(makeExtraction(overrides));
  return ['findings', 'unknown', 'passed'].find((list) => audit[list].some((one) => one.rule === rule));
}

test.each([
  ['GoogleBot: noindex', 'findings'],
  ['otherbot: nofollow, googlebot:none', 'findings'],
  ['unavailable_after: 25 Jun 2030 15:00:00 PST, noindex', 'findings'],
  ['max-snippet: 20, noindex', 'findings'],
  ['otherbot: nofollow, noindex', 'passed'],
  ['googlebot-news: noindex', 'passed'],
  ['max-image-preview: none, noimageindex', 'passed'],
])('X-Robots-Tag "%s" is among the %s', (value, list) =>
  expect(outcome('noindex', header('x-robots-tag', value))).toBe(list),
);

test('knows which hreflang codes exist', () => {
  const isValid = (code) =>
    outcome('hreflang-invalid', header('link', `<${at('a,b')}>; rel=alternate; hreflang="${code}"`)) === 'passed';
  expect(['EN-gb', 'es-419', 'zh-Hant-TW', 'fil', 'de-CH-1996', 'X-Default'].filter((code) => !isValid(code))).toEqual(
    [],
  );
  expect(['jp', 'en_US', 'en-UK', 'eng', 'english', 'us'].filter(isValid)).toEqual([]);
});

test.each([
  ['noindex', { headers: [] }],
  ['hsts-missing', { headersStatus: 403 }],
  ['link-broken', {}],
  ['file-broken', { sources: [{ errorStatus: 403, sizeBytes: null }] }],
  ['file-heavy', { requests: [{ url: at('pear.png'), initiator: 'img', status: null, sizeBytes: null }] }],
  ['file-broken', { fonts: [{ sourceUrl: at('a.woff2'), used: true, failed: null }] }],
  ['h1-missing', { markup: null }],
])('%s is unknown, not passed, with %j', (rule, overrides) => expect(outcome(rule, overrides)).toBe('unknown'));

test('a strict policy passes, and one that allows inline scripts is weak', () => {
  const policy = (scripts) =>
    header('content-security-policy', `script-src ${scripts}; object-src 'none'; base-uri 'none'`);
  expect(outcome('csp-weak', policy(`'nonce-abcdefgh1234' 'strict-dynamic'`))).toBe('passed');
  expect(outcome('csp-weak', policy(`'unsafe-inline'`))).toBe('findings');
});

test('any header value gives each rule at most one outcome, errors first', () => {
  const word = fc.constantFrom(
    ...`< > ; , = " : * rel canonical hreflang alternate script-src __proto__ constructor //[ %`.split(' '),
    ' ',
  );
  const name = fc.constantFrom('link', 'content-security-policy', 'x-robots-tag', 'set-cookie');
  const headers = fc.array(fc.record({ name, value: fc.string({ unit: word, maxLength: 12 }) }));
  const order = RULES.map(({ rule }) => rule);
  const property = fc.property(headers, (headers) => {
    const rules = auditPage(makeExtraction({ headers })).findings.map(({ rule }) => rule);
    expect(rules).toEqual(order.filter((rule) => rules.includes(rule)));
  });
  fc.assert(property, { seed: 20, numRuns: 300 });
});

test('names the owner of a tracker, and weighs only what was loaded', () => {
  const tracker = {
    url: 'https://www.google-analytics.com/g/collect',
    initiator: 'beacon',
    status: null,
    sizeBytes: null,
  };
  const page = makeExtraction({
    html: 'x'.repeat(2048),
    requests: [tracker],
    images: [{ bytes: 900_000 }],
    sources: [{ sizeBytes: 1024 }],
  });
  const { findings, files } = auditPage(page);
  expect(findings.find(({ rule }) => rule === 'third-parties').evidence).toEqual([
    { value: 'www.google-analytics.com', detail: 'Google Analytics · analytics · 1 request' },
  ]);
  const { total, byHost } = weightOf(page, files);
  expect([total, ...byHost].map(describeShare)).toEqual([
    'At least 3.0 KB · 3 files',
    '3.0 KB · 2 files',
    'Size unknown · 1 file',
  ]);
});

test('reads stored HTML as a browser would', async () => {
  const html = `<base href="/en/"><link rel="Canonical" href="a?b&amp;c"><template><h1>Spare</h1></template><noscript><h2>Off</h2></noscript>
    <h1><a><img alt="Field"></a> Journal<style>a{}</style></h1><p>Text<script type="application/ld+json">{"a":"<b>&amp;"}</script>`;
  expect(await readStoredMarkup(makeExtraction({ html }))).toMatchObject({
    markup: { headings: [{ level: 1, text: 'Field Journal' }], linkTags: [{ rel: 'canonical', url: at('en/a?b&c') }] },
    structuredData: [{ a: '<b>&amp;' }],
  });
});

test('an item that 1.0.0 stored is audited from its HTML, and what it did not record is unknown', async () => {
  const device = openDevice({ folder: unpackReleasedDevice(tempFolder()) });
  const audit = auditPage(await readForAudit(device, released.items.find(({ tags }) => tags.length).id));
  const rulesIn = (list) => audit[list].map(({ rule }) => rule);
  expect(rulesIn('findings')).toContain('alt-missing');
  expect(rulesIn('passed')).toEqual(expect.arrayContaining(['title-missing', 'h1-missing', 'noindex']));
  expect(rulesIn('unknown')).toEqual(expect.arrayContaining(['redirect-chain', 'font-unused', 'third-parties']));
});

test('a comparison lists what is fixed and new, and an unchecked link is not fixed', () => {
  const unnamed = (...names) => names.map((name) => ({ src: at(name), alt: null }));
  const before = makeExtraction({ images: unnamed('a', 'b'), links: [BROKEN] });
  const after = makeExtraction({
    images: unnamed('b', 'c'),
    links: [{ href: BROKEN.href }],
    meta: [{ group: 'meta', key: 'description', value: 'Pears' }],
  });
  const { added, removed } = compareFindings(before, after);
  const brief = ({ rule, evidence }) => [rule, ...evidence.map(({ value }) => value)];
  expect(added.map(brief)).toEqual([['lang-missing'], ['alt-missing', at('c')]]);
  expect(removed.map(brief)).toEqual([['description-missing'], ['alt-missing', at('a')]]);
});

test('a link that now works is fixed, though others are unchecked', () => {
  const [mended, skipped] = ['a', 'b'].map((path) => ({ ...BROKEN, href: at(path) }));
  const before = makeExtraction({ links: [mended, skipped] });
  const after = makeExtraction({ links: [{ ...mended, checkResult: { outcome: 'ok' } }, { href: skipped.href }] });
  expect(compareFindings(before, after).removed).toMatchObject([{ evidence: [{ value: at('a') }] }]);
});

test('a chain of redirects is fixed only if the same address was asked for', () => {
  const redirects = ['older', 'old'].map((path) => ({ url: at(path), status: 301 }));
  const before = makeExtraction({ requestedUrl: at('older'), redirects });
  const fixedFrom = (path) => compareFindings(before, makeExtraction({ requestedUrl: at(path) })).removed;
  expect([fixedFrom('older'), fixedFrom('new')]).toMatchObject([[{ rule: 'redirect-chain' }], []]);
});

test('the full report opens with findings and has link verdicts; the audit has no article, tags or cookie values', () => {
  const page = makeExtraction({ links: [BROKEN], tags: ['slow payer'], ...header('set-cookie', 'session=hush') });
  const [full, audit] = ['full', 'audit'].map((content) => atOnce(reportAsMarkdown(describeReport(page, content))));
  expect(/^## .*/m.exec(full)[0]).toBe('## Findings');
  expect(full).toMatch(/^- Archive · Broken · 404 · .*gone/m);
  expect(audit).toMatch(/### Error: Broken links[^]*gone[^]*session[^]*## Weight/);
  for (const text of [PARAGRAPHS[0], 'slow payer', 'hush']) expect(audit).not.toContain(text);
});

test('across pages, a title is repeated only between different pages that search engines list', () => {
  const page = (path, value, more) => makeExtraction({ finalUrl: at(path), meta: [{ key: 'title', value }], ...more });
  const pages = [
    page('a', '=Pears', { links: [BROKEN] }),
    page('b', '=Pears'),
    page('lost', '=Pears', { statusCode: 404 }),
    page('c', 'Plums'),
    page('c?utm_source=mail', 'Plums'),
  ];
  const { data } = Papa.parse(atOnce(auditAsCsv(pages.map(pageAuditOf))), { header: true });
  const rows = (rule) =>
    data.filter((row) => row.rule === rule && row.severity !== 'unknown').map((row) => [row.page, row.evidence]);
  expect(rows('title-repeated')).toEqual(['a', 'b'].map((path) => [at(path), "'=Pears"]));
  expect(rows('link-broken')).toEqual([[at('a'), at('gone')]]);
});
