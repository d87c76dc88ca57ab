// The script that reads a page. It waits for nothing, requests nothing and leaves the page as it was.
import type { CollectedPage } from '~/types/messages';
import { readArticle } from './article';
import { pageElements } from './dom/elements';
import { readFonts } from './fonts';
import { readHtml } from './html';
import { imageCalls, listImages } from './images';
import { forgetPictures } from './images/picture-address';
import { requireHtmlWithinLimit, requireTreeWithinLimits } from './limits';
import { listLinks } from './links';
import { faviconUrl, listMeta, referrerPolicy } from './meta';
import { listSources } from './sources';

function documentCookie(): string {
  try {
    return document.cookie;
  } catch {
    // A sandboxed document may not read its cookies.
    return '';
  }
}

function collect(): CollectedPage {
  requireTreeWithinLimits();
  const html = readHtml();
  requireHtmlWithinLimit(html);
  forgetPictures();
  const { article, includes } = readArticle();
  const { elements, unreadFrames } = pageElements();
  return {
    ...article,
    url: location.href,
    contentType: document.contentType,
    html,
    faviconUrl: faviconUrl(),
    userAgent: navigator.userAgent,
    referrerPolicy: referrerPolicy(),
    documentCookie: documentCookie(),
    images: listImages(elements, includes),
    links: listLinks(elements, includes),
    unreadFrames,
    sources: listSources(),
    meta: listMeta(),
    ...readFonts(),
  };
}

Object.assign(window, { pageCollector: { collect, ...imageCalls } });
