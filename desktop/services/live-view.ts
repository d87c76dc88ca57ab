// A web view that the app's screen shows as pictures, and to which it passes the user's input back.
import type { LiveInput, LiveOutput } from '~/types/host';
import type { LiveViewHandle, WebViewEvent, WebViewOptions } from '~/types/platform';
import type { Session } from '../chromium/devtools';
import { ignore } from '../chromium/ignore';
import { watchPictures, type Pictures } from '../chromium/screencast';
import { openWebView, type BlankView } from './web-views';

const POPUP = '__popup:';
const REFUSED = '__refused:';

/** What a phone's view does by itself: it opens no window and no other app. A list's own window would not be in the picture. */
const AS_ON_A_PHONE = `{
  // A frame of another site has no line to the app.
  const post = window.ReactNativeWebView.postMessage ?? ((forApp) => top.postMessage({ forApp }, '*'));
  if (window === top) addEventListener('message', ({ data }) => data?.forApp && post(String(data.forApp)));
  window.open = (url = '', target) => {
    if (/^_(self|top)$/.test(target)) window[target.slice(1)].location = url;
    else post('${POPUP}' + (url && URL.parse(url, document.baseURI)));
    return null;
  };
  window.print = () => {};
  window.navigation?.addEventListener('navigate', (event) => {
    if (/^(https?|about|blob|data):/.test(event.destination.url)) return;
    event.preventDefault();
    post('${REFUSED}' + event.destination.url);
  });
  const lists = new CSSStyleSheet();
  lists.replaceSync('select, ::picker(select) { appearance: base-select !important }');
  addEventListener('pointerdown', ({ target }) => {
    if (target.localName === 'select' && !document.adoptedStyleSheets.includes(lists)) document.adoptedStyleSheets.push(lists);
  }, true);
}`;

export interface Screencast extends LiveViewHandle {
  /** Resolves once the input is on its way to the page. Pictures begin with the first `size`. */
  send(input: LiveInput): Promise<void>;
  onOutput?(output: LiveOutput): void;
}

let lastId = 0;

/** The blank page with which a view began may still be its first entry. */
async function previousEntry({ send }: Session): Promise<number | null> {
  const { currentIndex, entries } = await send('Page.getNavigationHistory');
  const entry = entries[currentIndex - 1];
  return entry?.url.startsWith('http') ? entry.id : null;
}

function dispatch(session: Session, input: Exclude<LiveInput, { type: 'drawn' | 'size' }>): Promise<unknown> {
  const { send } = session;
  switch (input.type) {
    case 'back':
      return previousEntry(session).then((entryId) => entryId && send('Page.navigateToHistoryEntry', { entryId }));
    case 'reload':
      return send('Page.reload');
    case 'text':
      return send('Input.insertText', input);
    case 'answer':
      return send('Page.handleJavaScriptDialog', { accept: input.text !== null, promptText: input.text ?? '' });
    case 'keyDown':
    case 'keyUp':
      return send('Input.dispatchKeyEvent', { ...input, windowsVirtualKeyCode: input.keyCode });
    case 'mouseWheel':
      return send('Input.dispatchMouseEvent', input);
    default:
      return send('Input.dispatchMouseEvent', {
        ...input,
        button: input.buttons || input.clickCount ? 'left' : 'none',
      });
  }
}

export function openLiveView(
  blank: Promise<BlankView>,
  options: WebViewOptions,
  onEvent: (event: WebViewEvent) => void,
): Screencast {
  let pictures: Pictures;

  function translate(event: WebViewEvent): void {
    const text = event.type === 'message' ? event.data : '';
    if (text.startsWith(POPUP)) onEvent({ type: 'popup', url: text.slice(POPUP.length) });
    else if (text.startsWith(REFUSED)) onEvent({ type: 'refused', url: text.slice(REFUSED.length) });
    else onEvent(event);
    if (event.type === 'navigation') reportHistory();
  }

  function reportHistory(): void {
    blank
      .then(({ session }) => previousEntry(session))
      .then((entry) => onEvent({ type: 'history', canGoBack: entry !== null }), ignore);
  }

  const shown = blank.then((page) => {
    page.ownScript = AS_ON_A_PHONE;
    // Chromium may refuse to tell while one document replaces another.
    page.session.on('Page.frameStoppedLoading', reportHistory);
    page.session.on('Page.windowOpen', ({ url }) => onEvent({ type: 'popup', url }));
    pictures = watchPictures(page.session, (jpeg) => screencast.onOutput?.({ type: 'picture', jpeg }));
    page.session.on('Page.javascriptDialogOpening', ({ type: kind, message }) => {
      if (kind !== 'beforeunload') screencast.onOutput?.({ type: 'dialog', kind, message });
    });
    page.session.send('Page.setInterceptFileChooserDialog', { enabled: true, cancel: true }).catch(ignore);
    return page;
  });
  const view = openWebView(shown, options, translate);

  const screencast: Screencast = {
    ...view,
    id: ++lastId,
    goBack: () => void screencast.send({ type: 'back' }),
    reload: () => void screencast.send({ type: 'reload' }),
    send: (input) =>
      shown.then(({ session }) => {
        if (input.type === 'drawn') pictures.noteDrawn();
        else if (input.type === 'size') pictures.resize(input.width, input.height).catch(ignore);
        else dispatch(session, input).catch(ignore);
      }, ignore),
  };
  return screencast;
}
