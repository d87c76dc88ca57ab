// The script that reads a page. It waits for nothing, requests nothing and leaves the page as it was.
import type { CollectedPage } from '~/types/messages';
import { readArticle } from './article';
import { fetchSource, parseAgain } from './blocked-parser';
import { pageElements } from './dom/elements';
import { withoutFormValues } from './dom/form-values';
import { pageRules } from './dom/style-rules';
import { readFonts } from './fonts';
import { readHtml } from './html';
import { imageCalls, listImages } from './images';
import { forgetPictures } from './images/picture-address';
import { requireHtmlWithinLimit } from './limits';
import { listLinks } from './links';
import { faviconUrl, listMeta, referrerPolicy } from './meta';
import { readMarkup } from './page-markup';
import { listRequests } from './requests';
import { takeSnapshot } from './snapshot';
import { describeMotion } from './snapshot/pictures';
import { loadLinkedSheets } from './snapshot/stylesheets';
import { listSources } from './sources';
import { withBuiltins } from './unshadow/builtins';
import { withoutShadowingNames } from './unshadow/named-elements';
import { gatherRows, lacksRows, planRows, withGatheredRows } from './virtual-list';

/** As of the last `collect()`. */
let isInArticle = (_element: Element): boolean => false;
/** The HTML of each `collect()`. The app chooses which to keep. */
const readings: string[] = [];

function readPage(): Omit<CollectedPage, 'lacksRows'> {
  const page = pageElements();
  const html = readHtml();
  requireHtmlWithinLimit(html);
  forgetPictures();
  const { article, wall, includes } = readArticle();
  isInArticle = includes;
  const rules = pageRules();
  const files = { images: listImages(page, rules, includes), sources: listSources() };
  return {
    ...article,
    wall,
    url: location.href,
    contentType: document.contentType,
    html,
    reading: readings.push(html) - 1,
    faviconUrl: faviconUrl(),
    userAgent: navigator.userAgent,
    referrerPolicy: referrerPolicy(),
    ...files,
    links: listLinks(page.elements, includes),
    unreadFrames: page.unreadFrames,
    meta: listMeta(),
    ...readFonts(rules, page.elements),
    ...readMarkup(page),
    requests: listRequests(files),
  };
}

const collect = (): CollectedPage => ({
  lacksRows: lacksRows(),
  ...withGatheredRows(() => withoutFormValues(readPage)),
});

/** Up to its first `await`, a call sees the engine's own DOM and built-ins, whatever the page has named. */
function guarded(call: (...parameters: never[]) => unknown): typeof call {
  return (...parameters) => withBuiltins(() => withoutShadowingNames(() => call(...parameters)));
}

const rowCalls = { planRows: () => planRows(isInArticle), gatherRows };
const snapshotCalls = {
  loadLinkedSheets,
  describeMotion,
  snapshot: (reading: number) => withoutFormValues(() => takeSnapshot(readings[reading]!)),
};
const calls = Object.entries({ collect, fetchSource, parseAgain, ...rowCalls, ...imageCalls, ...snapshotCalls });
Object.assign(window, { pageCollector: Object.fromEntries(calls.map(([name, call]) => [name, guarded(call)])) });
