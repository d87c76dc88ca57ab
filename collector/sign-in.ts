// The script that runs first in a signed-in view. It changes none of the engine's functions, which a bot check would notice.
import { silenceDialogs } from './watcher/dialogs';

export interface SignInPage {
  /** Whether the user sees the page. */
  isLive: boolean;
  /** The fields, and the text of editors, that the user has changed. Each with whether it is secret wherever it stands. */
  typed: Map<Node, boolean>;
  goLive(): void;
  /** A covered page has no focus and opens no dialogs. */
  cover(isCovered: boolean): void;
  /** Posts `token`, followed by the secrets that are still in the page's fields, as JSON. */
  postTyped(token: string): void;
}

/** Shorter text in an editor is likely to stand elsewhere in the page too. */
const SHORTEST_DRAFT = 12;

declare global {
  interface Window {
    __signInPage?: SignInPage;
  }
}

/** A view has only one window, so a link or a form that asks for another gets this one. */
function keepInWindow(event: Event): void {
  const selector = event.type === 'submit' ? 'form' : 'a[href], area[href]';
  const source = event.composedPath().find((node): node is Element => Boolean((node as Element).matches?.(selector)));
  const own = source?.getAttribute('target');
  const target = own ?? document.querySelector('base[target]')?.getAttribute('target');
  if (!source || !/^_(blank|new)$/i.test(target ?? '')) return;
  source.setAttribute('target', '_top');
  setTimeout(() => (own ? source.setAttribute('target', own) : source.removeAttribute('target')));
}

function createSignInPage(): SignInPage {
  const typed = new window.Map<Node, boolean>();
  let uncover: (() => void) | undefined;

  function noteInput(event: Event): void {
    const field = event.composedPath()[0] as HTMLInputElement;
    // "Show password" makes a text field of it, before or after the typing.
    const isSecret =
      typed.get(field) || /password|one-time-code|cc-number/i.test(`${field.type} ${field.autocomplete} ${field.name}`);
    const text = field.isContentEditable ? getSelection()?.anchorNode : null;
    if (text?.nodeName === '#text') typed.set(text, (text as Text).length >= SHORTEST_DRAFT);
    else typed.set(field, isSecret);
  }

  return {
    isLive: false,
    typed,
    goLive() {
      this.isLive = true;
      addEventListener('input', noteInput, true);
      addEventListener('click', keepInWindow, true);
      addEventListener('submit', keepInWindow, true);
    },
    cover(isCovered) {
      uncover?.();
      uncover = isCovered ? silenceDialogs() : undefined;
      if (isCovered) (document.activeElement as HTMLElement | null)?.blur();
    },
    postTyped(token) {
      // A password manager may fill a field with no event.
      const filled = document.querySelectorAll('input[type=password]');
      const secret = [...typed].flatMap(([node, isSecret]) => (isSecret ? [node] : []));
      const values = [...filled, ...secret].map((node) => node.nodeValue ?? (node as HTMLInputElement).value);
      window.ReactNativeWebView?.postMessage(token + window.JSON.stringify(values));
    },
  };
}

if (!window.__signInPage?.goLive) window.Object.defineProperty(window, '__signInPage', { value: createSignInPage() });
