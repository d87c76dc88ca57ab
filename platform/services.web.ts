import scripts from '~/collector/dist/scripts.json';
import { Cancelled } from '~/lib/async/scope';
import { HOST_FILES_PATH } from '~/types/host';
import type { Platform, SqlValue } from '~/types/platform';
import { host, secret, viewListeners } from './host/connection';

let lastId = 0;

/** A lost connection is reported once, by `useServiceFailure`. */
function send(call: Promise<unknown>): void {
  call.catch(() => undefined);
}

export const platform: Platform = {
  scripts,
  openWebView(options, onEvent) {
    const id = ++lastId;
    viewListeners.set(id, onEvent);
    send(host.openView(id, options));
    return {
      inject: (script) => send(host.injectIntoView(id, script)),
      close() {
        viewListeners.delete(id);
        send(host.closeView(id));
      },
    };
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
  printToPdf: host.printToPdf,
  shrinkPicture: host.shrinkPicture,
};
