// The view's end of components/viewer/content-view.tsx.
import type { ViewerMessage, ViewerTheme } from '~/types/viewer';

export interface Viewer<State, Command> {
  /** The first call has all of the state. */
  update(changed: Partial<State>, state: State): void;
  run?(command: Command): void;
}

const view = window as { ReactNativeWebView?: { postMessage(message: string): void } };

export function postToApp(event: { type: string }): void {
  const message = JSON.stringify(event);
  if (view.ReactNativeWebView) view.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, '*');
}

function applyTheme({ scheme, variables }: ViewerTheme): void {
  const { style, dataset } = document.documentElement;
  dataset.scheme = scheme;
  for (const [name, value] of Object.entries(variables)) style.setProperty(name, value);
}

export function connect<State, Command = never>({ update, run }: Viewer<State, Command>): void {
  const state = {} as State & object;
  window.addEventListener('message', ({ source, data }) => {
    // On a phone the window is its own parent.
    if (source !== window.parent) return;
    const message: ViewerMessage<State, Command> = JSON.parse(data);
    if ('theme' in message) applyTheme(message.theme);
    if ('changed' in message) update(message.changed, Object.assign(state, message.changed));
    if ('command' in message) run?.(message.command);
  });
  postToApp({ type: 'ready' });
}
