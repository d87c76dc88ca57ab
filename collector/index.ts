// The script that reads a page. It waits for nothing, requests nothing and leaves the page as it was.
import type { CollectedPage } from '~/types/messages';
import { readArticle } from './article';
import { pageElements } from './dom/elements';
import { pageRules } from './dom/style-rules';
import { readFonts } from './fonts';
import { readHtml } from './html';
import { imageCalls, listImages } from './images';
import { forgetPictures } from './images/picture-address';
import { requireHtmlWithinLimit } from './limits';
import { listLinks } from './links';
import { faviconUrl, listMeta, referrerPolicy } from './meta';
import { listSources } from './sources';

function collect(): CollectedPage {
  const page = pageElements();
  const html = readHtml();
  requireHtmlWithinLimit(html);
  forgetPictures();
  const { article, wall, includes } = readArticle();
  const rules = pageRules();
  return {
    ...article,
    wall,
    url: location.href,
    contentType: document.contentType,
    html,
    faviconUrl: faviconUrl(),
    userAgent: navigator.userAgent,
    referrerPolicy: referrerPolicy(),
    images: listImages(page, rules, includes),
    links: listLinks(page.elements, includes),
    unreadFrames: page.unreadFrames,
    sources: listSources(),
    meta: listMeta(),
    ...readFonts(rules),
  };
}

Object.assign(window, { pageCollector: { collect, ...imageCalls } });
