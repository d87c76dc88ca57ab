import scripts from '~/collector/dist/scripts.json';
import { Cancelled } from '~/lib/async/scope';
import { toHex } from '~/lib/text/hex';
import { HOST_FILES_PATH } from '~/types/host';
import type { LiveViewHandle, Platform, SqlValue, WebViewEvent, WebViewOptions } from '~/types/platform';
import { host, secret, send, viewListeners } from './host/connection';

let lastId = 0;

function openView(
  open: typeof host.openView,
  options: WebViewOptions,
  onEvent: (event: WebViewEvent) => void,
): LiveViewHandle {
  const id = ++lastId;
  viewListeners.set(id, onEvent);
  send(open(id, options));
  return {
    id,
    inject: (script) => send(host.injectIntoView(id, script)),
    goBack: () => send(host.sendToLiveView(id, { type: 'back' })),
    reload: () => send(host.sendToLiveView(id, { type: 'reload' })),
    close() {
      viewListeners.delete(id);
      send(host.closeView(id));
    },
  };
}

export const platform: Platform = {
  scripts,
  openWebView: (options, onEvent) => openView(host.openView, options, onEvent),
  openLiveView: (options, onEvent) => openView(host.openLiveView, options, onEvent),
  signInStore: {
    isSeparate: true,
    cookieHeader: host.cookieHeader,
    setCookie: host.setCookie,
    keep: host.keep,
    readNote: host.readNote,
    clear: host.clear,
  },
  userAgent: host.userAgent,
  async fetch(request, signal) {
    if (signal.aborted) throw new Cancelled();
    const id = ++lastId;
    signal.addEventListener('abort', () => send(host.endRequest(id)));
    return { ...(await host.startRequest(id, request)), read: () => host.readResponse(id) };
  },
  randomId: () => crypto.randomUUID(),
  sql: {
    exec: host.exec,
    gzip: host.gzip,
    gunzip: host.gunzip,
    query: <Row>(statement: string, parameters?: SqlValue[]) => host.query(statement, parameters) as Promise<Row[]>,
  },
  files: {
    append: host.append,
    read: host.read,
    move: host.move,
    remove: host.remove,
    list: host.list,
    size: host.size,
    uri: (path) => `${location.origin}${HOST_FILES_PATH}?${new URLSearchParams({ secret, path })}`,
  },
  sha256: async (bytes) => toHex(await crypto.subtle.digest('SHA-256', bytes as BufferSource)),
  printToPdf: host.printToPdf,
  shrinkPicture: host.shrinkPicture,
};
