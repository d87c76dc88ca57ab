import robotsParser from 'robots-parser';
import type { RobotsFile } from '~/types/site';

/** The name by which a robots.txt can address us. Without such a group, the one for `*` holds. */
const AGENT = 'PageExtractor';

type Rules = ReturnType<typeof robotsParser>;
const parsed = new WeakMap<RobotsFile, Rules>();

function rulesOf(file: RobotsFile): Rules {
  if (!parsed.has(file)) parsed.set(file, robotsParser(file.url, file.text));
  return parsed.get(file)!;
}

/** A robots.txt says nothing of other hosts. */
export function forbids(file: RobotsFile, url: string): boolean {
  return file.text !== '' && rulesOf(file).isAllowed(url, AGENT) === false;
}

export function crawlDelayMs(file: RobotsFile): number {
  return Math.max(0, rulesOf(file).getCrawlDelay(AGENT) ?? 0) * 1000;
}

export function sitemapsNamedBy(file: RobotsFile): string[] {
  return rulesOf(file).getSitemaps();
}
