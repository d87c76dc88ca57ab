// What the page loads and links to.
import { groupBy } from '~/lib/group-by';
import { shortAddress } from '~/lib/images/traits';
import { isCheckable } from '~/lib/links/check-page';
import { hostOf } from '~/lib/links/polite-fetch';
import { shownName } from '~/lib/links/tags';
import { formatByteCount, formatCount, formatNumber } from '~/lib/text/format';
import type { PageFile } from '../files';
import { NOT_RECORDED, type AuditedPage, type Evidence, type Outcome, type Rule } from '../rule';
import { isThirdParty, ownerOf } from '../third-parties';

const HEAVY_BYTES = 500 * 1024;

export function isPictureOrSource({ kind }: PageFile): boolean {
  return kind === 'image' || kind === 'script' || kind === 'stylesheet';
}

/** A check that found nothing has not passed if it could not see everything. */
function unlessIncomplete(evidence: Evidence[], unseen: number, unknown: string): Outcome {
  return evidence.length || !unseen ? evidence : { unknown };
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
  const unseen = needed.filter(({ state }) => state === 'unknown').length;
  return unlessIncomplete(evidence, unseen, `The status of ${formatCount(unseen, 'file')} is unknown.`);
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
  const unseen = loaded.filter(({ sizeBytes }) => sizeBytes === null).length;
  return unlessIncomplete(evidence, unseen, `The size of ${formatCount(unseen, 'file')} is unknown.`);
}

function brokenLinks({ links }: AuditedPage): Outcome {
  const byOutcome = groupBy(links.filter(isCheckable), ({ checkResult }) => checkResult?.outcome);
  const evidence = (byOutcome.get('broken') ?? []).map((link) => {
    const { status, reason } = link.checkResult!;
    return { value: link.href, detail: `${status ? `Status ${status}` : reason} · ${shownName(link)}` };
  });
  const [untried, undecided] = [byOutcome.get(undefined)?.length ?? 0, byOutcome.get('unchecked')?.length ?? 0];
  const unknown = untried
    ? `${formatCount(untried, 'link has', 'links have')} not been checked.`
    : `${formatCount(undecided, 'link')} could not be checked.`;
  return unlessIncomplete(evidence, untried + undecided, unknown);
}

function unusedFonts({ fonts, requests }: AuditedPage): Outcome {
  if (fonts.length && !requests) return NOT_RECORDED;
  const evidence = fonts
    .filter(({ used }) => used === false)
    .map(({ family, weight, style, sourceUrl }) => ({
      value: `${family} ${weight} ${style}${sourceUrl ? `: ${shortAddress(sourceUrl)}` : ''}`,
    }));
  const unseen = fonts.filter(({ used }) => used === null).length;
  return unlessIncomplete(evidence, unseen, `The use of ${formatNumber(unseen)} of the faces is unknown.`);
}

function thirdParties({ requests, finalUrl }: AuditedPage): Outcome {
  if (!requests) return NOT_RECORDED;
  const elsewhere = requests.filter(({ url }) => isThirdParty(url, finalUrl));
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
