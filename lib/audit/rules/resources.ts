// What the page loads and links to.
import { groupBy } from '~/lib/group-by';
import { shortAddress } from '~/lib/images/traits';
import { isCheckable } from '~/lib/links/check-page';
import { hostOf } from '~/lib/links/polite-fetch';
import { shownName } from '~/lib/links/tags';
import { formatByteCount, formatCount } from '~/lib/text/format';
import type { PageFile } from '../files';
import { NOT_RECORDED, type AuditedPage, type Evidence, type Outcome, type Rule } from '../rule';
import { isThirdParty, ownerOf } from '../third-parties';

const HEAVY_BYTES = 500 * 1024;

export function isPictureOrSource({ kind }: PageFile): boolean {
  return kind === 'image' || kind === 'script' || kind === 'stylesheet';
}

function outcomeOf(evidence: Evidence[], unchecked: string[], unknown: string): Outcome {
  return unchecked.length ? { unknown, unchecked, evidence } : evidence;
}

function brokenFiles({ files }: AuditedPage): Outcome {
  const needed = files.filter((file) => isPictureOrSource(file) || file.kind === 'font');
  const evidence = needed
    .filter(({ state }) => state === 'broken')
    .map(({ url, kind, status, place }) => ({
      value: url,
      detail: `${status ? `Status ${status}` : 'Did not load'} · ${kind}`,
      place,
    }));
  const unseen = needed.filter(({ state }) => state === 'unknown').map(({ url }) => url);
  return outcomeOf(evidence, unseen, `The status of ${formatCount(unseen.length, 'file')} is unknown.`);
}

function heavyFiles({ files }: AuditedPage): Outcome {
  const loaded = files.filter((file) => isPictureOrSource(file) && file.use === 'loaded' && file.state !== 'broken');
  const evidence = loaded
    .filter(({ sizeBytes }) => (sizeBytes ?? 0) > HEAVY_BYTES)
    .sort((first, second) => second.sizeBytes! - first.sizeBytes!)
    .map(({ url, kind, sizeBytes, place }) => ({
      value: url,
      detail: `${formatByteCount(sizeBytes!)} · ${kind}`,
      place,
    }));
  const unseen = loaded.filter(({ sizeBytes }) => sizeBytes === null).map(({ url }) => url);
  return outcomeOf(evidence, unseen, `The size of ${formatCount(unseen.length, 'file')} is unknown.`);
}

function brokenLinks({ links }: AuditedPage): Outcome {
  const byOutcome = groupBy(links.filter(isCheckable), ({ checkResult }) => checkResult?.outcome);
  const evidence = (byOutcome.get('broken') ?? []).map((link) => {
    const { status, reason } = link.checkResult!;
    return { value: link.href, detail: `${status ? `Status ${status}` : reason} · ${shownName(link)}` };
  });
  const [untried, undecided] = [byOutcome.get(undefined) ?? [], byOutcome.get('unchecked') ?? []];
  const unknown = untried.length
    ? `${formatCount(untried.length, 'link has', 'links have')} not been checked.`
    : `${formatCount(undecided.length, 'link')} could not be checked.`;
  return outcomeOf(
    evidence,
    [...untried, ...undecided].map(({ href }) => href),
    unknown,
  );
}

function unusedFonts({ fonts, requests }: AuditedPage): Outcome {
  if (fonts.length && !requests) return NOT_RECORDED;
  const facesWith = (use: false | null): string[] =>
    fonts
      .filter(({ used }) => used === use)
      .map(
        ({ family, weight, style, sourceUrl }) =>
          `${family} ${weight} ${style}${sourceUrl ? `: ${shortAddress(sourceUrl)}` : ''}`,
      );
  const evidence = facesWith(false).map((value) => ({ value }));
  const unseen = facesWith(null);
  return outcomeOf(evidence, unseen, `The use of ${formatCount(unseen.length, 'face')} is unknown.`);
}

function thirdParties({ requests, files, finalUrl }: AuditedPage): Outcome {
  if (!requests) return NOT_RECORDED;
  const elsewhere = files.filter(({ url, use }) => use === 'loaded' && isThirdParty(url, finalUrl));
  const byHost = groupBy(elsewhere, ({ url }) => hostOf(url));
  return Array.from(byHost, ([host, { length }]) => ({
    value: host,
    detail: [ownerOf(host), formatCount(length, 'request')].filter(Boolean).join(' · '),
  }));
}

export const RESOURCE_RULES: Rule[] = [
  {
    rule: 'file-broken',
    severity: 'error',
    subject: 'Files',
    title: 'Broken files',
    message: 'The page names files that fail to load: restore them, or correct their addresses.',
    check: brokenFiles,
  },
  {
    rule: 'link-broken',
    severity: 'error',
    subject: 'Links',
    title: 'Broken links',
    message: 'These links lead nowhere: correct or remove them.',
    place: { section: 'Links', view: { outcome: 'broken' } },
    check: brokenLinks,
  },
  {
    rule: 'file-heavy',
    severity: 'warning',
    subject: 'File sizes',
    title: 'Heavy files',
    message: 'Files over 500 KB slow the page down: shrink or split them, or load them later.',
    check: heavyFiles,
  },
  {
    rule: 'font-unused',
    severity: 'note',
    subject: 'Font use',
    title: 'Unused fonts',
    message: 'The page declares faces that it never asked for: remove those that no other page needs.',
    place: { section: 'Fonts' },
    check: unusedFonts,
  },
  {
    rule: 'third-parties',
    severity: 'note',
    subject: 'Third parties',
    title: 'Requests to other hosts',
    message: 'These hosts learn of every visit: keep those that are needed, and name them in the privacy notice.',
    check: thirdParties,
  },
];
