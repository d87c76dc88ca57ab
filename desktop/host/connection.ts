import { hostname } from 'node:os';
import type { WebSocket } from 'ws';
import { openChannel } from '~/lib/host-channel';
import type { Biometrics } from '~/types/biometrics';
import type { AppCalls, HostCalls } from '~/types/host';
import type { HttpResponse, WebViewHandle } from '~/types/platform';
import type { DesktopBrowser } from '../services/browser';
import { openKeyValues } from '../services/key-values';
import type { Screencast } from '../services/live-view';
import { createDesktopPlatform } from '../services/platform';

interface Equipment {
  browser: DesktopBrowser;
  dataFolder: string;
  biometrics: Biometrics;
}

/** Lends the platform to one page. Returns the function that takes it back, with all that the page left open. */
export function serveConnection(socket: WebSocket, { browser, dataFolder, biometrics }: Equipment): () => void {
  const platform = createDesktopPlatform(browser, dataFolder);
  const { close: closeKeyValues, ...keyValues } = openKeyValues(dataFolder);
  const { uri: _uri, ...fileCalls } = platform.files;
  const { isSeparate: _isSeparate, ...signInCalls } = platform.signInStore;
  const views = new Map<number, WebViewHandle & Partial<Screencast>>();
  const requests = new Map<number, { controller: AbortController; response: Promise<HttpResponse> }>();

  const calls: HostCalls = {
    ...keyValues,
    ...fileCalls,
    ...signInCalls,
    exec: platform.sql.exec,
    query: platform.sql.query,
    gzip: platform.sql.gzip,
    gunzip: platform.sql.gunzip,
    deviceName: hostname,
    userAgent: platform.userAgent,
    printToPdf: platform.printToPdf,
    shrinkPicture: platform.shrinkPicture,
    enrolment: () => biometrics.enrolment(),
    checkOwner: (reason) => biometrics.checkOwner(reason),
    openView(id, options) {
      views.set(
        id,
        platform.openWebView(options, (event) => void app.onViewEvent.asEvent(id, event)),
      );
    },
    openLiveView(id, options) {
      const view = platform.openLiveView(options, (event) => void app.onViewEvent.asEvent(id, event));
      view.onOutput = (output) => void app.onLiveOutput.asEvent(id, output);
      views.set(id, view);
    },
    sendToLiveView: (id, input) => views.get(id)?.send?.(input),
    injectIntoView: (id, script) => views.get(id)?.inject(script),
    closeView(id) {
      views.get(id)?.close();
      views.delete(id);
    },
    async startRequest(id, request) {
      const controller = new AbortController();
      const response = platform.fetch(request, controller.signal);
      requests.set(id, { controller, response });
      const { status, headers } = await response;
      return { status, headers };
    },
    async readResponse(id) {
      const request = requests.get(id);
      if (!request) throw new Error('The request was aborted.');
      return (await request.response).read();
    },
    endRequest(id) {
      requests.get(id)?.controller.abort();
      requests.delete(id);
    },
  };

  const app = openChannel<AppCalls, HostCalls>(calls, {
    send: (bytes) => socket.send(bytes),
    onMessage: (listener) => socket.on('message', listener),
  });

  return () => {
    socket.removeAllListeners('message');
    [...views.keys()].forEach(calls.closeView);
    [...requests.keys()].forEach(calls.endRequest);
    platform.closeStorage();
    closeKeyValues();
  };
}
