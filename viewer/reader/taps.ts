// What a tap in the reader does. The view never navigates: links are the app's to open.
import type { ReaderArticle } from '~/types/reader';
import { headingNamed } from './headings';
import { intro } from './page';
import { post } from './post';

const popUp = Object.assign(document.createElement('dialog'), { className: 'footnote-pop-up' });
document.body.append(popUp);

/** A footnote shows over the passage that cites it, so that the reader doesn't lose their place. */
function showFootnote(reference: Element, { direction, language }: ReaderArticle): void {
  const note = document.getElementById(reference.getAttribute('href')!.slice(1))?.lastElementChild;
  if (!note) return;
  const title = reference.getAttribute('aria-label')!;
  popUp.innerHTML = `<header><strong></strong><button>Close</button></header><div dir="${direction}">${note.innerHTML}</div>`;
  popUp.querySelector('strong')!.textContent = title;
  popUp.lastElementChild!.setAttribute('lang', language);
  popUp.setAttribute('aria-label', title);
  popUp.show();
}

function follow({ href, textContent }: HTMLAnchorElement, { address, markdown }: ReaderArticle): void {
  const [page, fragment = ''] = href.split('#');
  // As a query, since that is decoded whatever stray `%` it holds.
  const [name = ''] = new URLSearchParams(fragment).keys();
  const heading = page === address.split('#')[0] && headingNamed(markdown, [name, textContent ?? '']);
  if (heading) heading.show();
  else post({ type: 'openLink', href });
}

const PICTURE_FILE = /\.(jpe?g|png|gif|webp|avif|svg)([?#]|$)/i;

export function onTap(event: MouseEvent, shown: ReaderArticle): void {
  event.preventDefault();
  const target = event.target as Element;
  const [link, button] = [target.closest('a'), target.closest('button')];
  const picture = target.closest('.missing')?.previousElementSibling ?? target;
  const [src, id] = [picture.getAttribute('data-src'), target.closest('mark')?.dataset.id];
  const wasOpen = popUp.open;
  if (button || !popUp.contains(target)) popUp.close();

  if (button && intro.contains(button)) post({ type: 'wholePage' });
  else if (link?.matches('.reference')) showFootnote(link, shown);
  else if (src && (!link || PICTURE_FILE.test(link.href))) post({ type: 'openPicture', src });
  // The end of a drag that selects is a click too.
  else if (document.getSelection()?.isCollapsed === false) return;
  else if (id) post({ type: 'openHighlight', id, href: link?.href });
  else if (link) follow(link, shown);
  else if (!wasOpen) post({ type: 'tap' });
}

window.addEventListener('keydown', ({ key }) => key === 'Escape' && popUp.close());
