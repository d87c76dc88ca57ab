// Deflate takes Hermes about a second a MB, with the screen frozen. A web view does it natively, in another process.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { useRef, useState, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { PlainError } from '~/lib/errors';
import { piecesOf, type GzipReply, type GzipRequest } from '~/types/gzip';
import type { Gzip } from '~/types/platform';
import viewer from '~/viewer/dist/gzip.json';

interface Job {
  action: GzipRequest['action'];
  input: string;
  output: string[];
  /** How many views it was sent to. */
  attempts: number;
  resolve(output: string): void;
  reject(error: Error): void;
}

const EMPTY_PAGE = { html: '<!doctype html>' };
const FRAME = { position: 'absolute', flex: 0, width: 1, height: 1 } as const;
const MAX_ATTEMPTS = 3;

const jobs = new Map<number, Job>();
let lastJob = 0;
let readyView: WebView | null = null;

function send(job: Job, id: number): void {
  if (!readyView) return;
  if (++job.attempts > MAX_ATTEMPTS) {
    jobs.delete(id);
    return job.reject(new PlainError('This device does not have enough memory for this page.'));
  }
  job.output = [];
  for (const piece of piecesOf(id, job.input)) {
    const request: GzipRequest = { ...piece, action: job.action };
    readyView.injectJavaScript(`receiveGzipRequest(${JSON.stringify(request)});true`);
  }
}

function run(action: Job['action'], input: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const job = { action, input, output: [], attempts: 0, resolve, reject };
    jobs.set(++lastJob, job);
    send(job, lastJob);
  });
}

function receive(reply: GzipReply, view: WebView | null): void {
  if (reply === 'ready') {
    readyView = view;
    return jobs.forEach(send);
  }
  const job = jobs.get(reply.job);
  if ('error' in reply) job?.reject(new Error(reply.error));
  else {
    job?.output.push(reply.text);
    if (!reply.isLast) return;
    job?.resolve(job.output.join(''));
  }
  jobs.delete(reply.job);
}

export const viewGzip: Gzip = {
  gzip: async (text) => fromBase64(await run('gzip', text)),
  gunzip: (bytes) => run('gunzip', toBase64(bytes)),
};

/** It stays mounted, so that opening an item never waits for a view to start. If the system ends it, a new one takes its jobs. */
export function GzipView(): ReactElement {
  const view = useRef<WebView>(null);
  const [restarts, setRestarts] = useState(0);

  function restart(): void {
    readyView = null;
    setRestarts(restarts + 1);
  }

  return (
    <WebView
      key={restarts}
      ref={view}
      source={EMPTY_PAGE}
      containerStyle={FRAME}
      injectedJavaScript={viewer.script}
      onMessage={({ nativeEvent }) => receive(JSON.parse(nativeEvent.data), view.current)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
    />
  );
}
