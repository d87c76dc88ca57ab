// What a report says of the findings of one page, or of many.
import { mapInSteps, type Steps } from '~/lib/async/steps';
import { findingsAcross, type Occurrence, type PageAudit } from '~/lib/audit/across-pages';
import { auditCaveat, auditPage, subjectsOf, summariseFindings, unknownByReason, type Audit } from '~/lib/audit/audit';
import { searchPreview, socialPreview } from '~/lib/audit/previews';
import { SEVERITY_NAMES, type Evidence, type Rule } from '~/lib/audit/rule';
import { outlineOf } from '~/lib/audit/rules/content';
import { redirectChain } from '~/lib/audit/rules/indexing';
import { describeShare, weightOf, type Share } from '~/lib/audit/weight';
import { groupBy } from '~/lib/group-by';
import { shortAddress } from '~/lib/images/traits';
import { formatCount, formatNumber } from '~/lib/text/format';
import type { Extraction } from '~/types/extraction';
import type { Entry, Pair, ReportBlock, Section } from './report';
import { detailsOf, remark, sectionsOf, subheading } from './report-blocks';

const SUMMARY_ENTRIES = 5;
const MAX_ENTRIES = 200;
const MAX_PAGES_PER_VALUE = 10;

function table(rows: [key: string, value: string, look?: Pick<Pair, 'share' | 'severity'>][]): ReportBlock[] {
  return rows.length ? [{ type: 'pairs', pairs: rows.map(([key, value, look]) => ({ key, value, ...look })) }] : [];
}

function firstOf(entries: Entry[], most = MAX_ENTRIES): ReportBlock[] {
  const more = entries.length > most ? [remark(`And ${formatNumber(entries.length - most)} more.`)] : [];
  return entries.length ? [{ type: 'entries', entries: entries.slice(0, most) }, ...more] : [];
}

const entryOf = ({ value, detail = '' }: Evidence): Entry => ({ name: value, details: detail, address: null });

function introduce({ severity, title, message }: Pick<Rule, 'severity' | 'title' | 'message'>): ReportBlock[] {
  return [{ type: 'subheading', text: `${SEVERITY_NAMES[severity]}: ${title}`, severity }, remark(message)];
}

function findingBlocks(page: Extraction, { findings }: Audit, most?: number): ReportBlock[] {
  return [
    remark(
      `${summariseFindings(findings)} in the page’s ${page.desktop ? 'desktop' : 'phone'} version. ${auditCaveat(page) ?? ''}`.trim(),
    ),
    ...findings.flatMap((finding) => [...introduce(finding), ...firstOf(finding.evidence.map(entryOf), most)]),
  ];
}

function unknownBlocks({ unknown }: Audit): ReportBlock[] {
  return firstOf(unknownByReason(unknown).map(({ subjects, reason }) => entryOf({ value: subjects, detail: reason })));
}

/** What the full report opens with. */
export function findingsSummary(page: Extraction): ReportBlock[] {
  const audit = auditPage(page);
  const unknown = audit.unknown.length ? [subheading('Not known'), ...unknownBlocks(audit)] : [];
  return [...findingBlocks(page, audit, SUMMARY_ENTRIES), ...unknown];
}

export function auditSections(page: Extraction): Section[] {
  const audit = auditPage(page);
  const { total, byKind, byHost, note } = weightOf(page, audit.files);
  const shares = (list: Share[]): ReportBlock[] =>
    table(list.map((share) => [share.name, describeShare(share), { share: share.bytes / (total.bytes || 1) }]));
  const [search, social] = [searchPreview(page), socialPreview(page)];
  const headings = page.markup ? outlineOf(page.markup) : [];
  return sectionsOf({
    Findings: findingBlocks(page, audit),
    'Not known': unknownBlocks(audit),
    Passed: [remark(subjectsOf(audit.passed) || 'None.')],
    Redirects: page.redirects.length ? firstOf(redirectChain(page).map(entryOf)) : [],
    Weight: [
      remark(`${describeShare(total)}. ${note}`),
      subheading('By kind'),
      ...shares(byKind),
      subheading('By host'),
      ...shares(byHost),
    ],
    Outline: firstOf(
      headings.map(({ level, text }) => ({
        ...entryOf({ value: `H${level} ${text || '(blank)'}` }),
        depth: level - 1,
      })),
    ),
    'Search result and social card': table([
      ['Title', search.title || 'None'],
      ['Description', search.description || 'None'],
      ['Social title', social.title || 'None'],
      ['Social description', social.description || 'None'],
      ['Social image', shortAddress(social.picture ?? 'None')],
    ]),
  });
}

function occurrenceEntries([value, occurrences]: [string, Occurrence[]]): Entry[] {
  const urls = [...new Set(occurrences.map(({ url }) => url))];
  if (!value) return urls.map((url) => entryOf({ value: url }));
  const more = urls.length > MAX_PAGES_PER_VALUE ? ` and ${formatNumber(urls.length - MAX_PAGES_PER_VALUE)} more` : '';
  const note = `On ${urls.slice(0, MAX_PAGES_PER_VALUE).join(', ')}${more}`;
  return [{ ...entryOf({ value, detail: occurrences[0]?.detail }), note }];
}

export function* auditSectionsAcross(pages: PageAudit[]): Steps<Section[]> {
  const findings = yield* findingsAcross(pages);
  const blocks: ReportBlock[] = [];
  for (const finding of findings) {
    const entries = yield* mapInSteps(finding.occurrences, occurrenceEntries);
    blocks.push(...introduce(finding), ...firstOf(entries.flat()));
  }
  const unknown = groupBy(
    pages.flatMap((page) => page.unknown),
    ({ subject }) => subject,
  );
  const pageEntries = yield* mapInSteps(pages, (page) =>
    entryOf({ value: page.url, detail: detailsOf(summariseFindings(page.findings), page.caveat) }),
  );
  return sectionsOf({
    Summary: [
      remark(
        `${summariseFindings(findings)} across ${formatCount(pages.length, 'page')}. Long lists are shortened here, and whole in the CSV file.`,
      ),
      ...table(
        findings.map(({ severity, title, pageCount }) => [
          `${SEVERITY_NAMES[severity]}: ${title}`,
          formatCount(pageCount, 'page'),
          { severity, share: pageCount / pages.length },
        ]),
      ),
    ],
    Findings: blocks,
    'Not known': table(
      Array.from(unknown, ([subject, { length }]) => [subject, `Not fully checked on ${formatCount(length, 'page')}`]),
    ),
    Pages: firstOf(pageEntries, Infinity),
  });
}
