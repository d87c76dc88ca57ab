// The whole script of the hidden view that compresses on a phone.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { piecesOf, type GzipReply, type GzipRequest } from '~/types/gzip';

declare const ReactNativeWebView: { postMessage(message: string): void };

const through = (content: BlobPart, stream: GenericTransformStream): Response =>
  new Response(new Blob([content]).stream().pipeThrough(stream));

const ACTIONS: Record<GzipRequest['action'], (text: string) => Promise<string>> = {
  gzip: async (text) => toBase64(new Uint8Array(await through(text, new CompressionStream('gzip')).arrayBuffer())),
  gunzip: async (base64) => through(fromBase64(base64), new DecompressionStream('gzip')).text(),
};

const post = (reply: GzipReply): void => ReactNativeWebView.postMessage(JSON.stringify(reply));
const received = new Map<number, string>();

function receiveGzipRequest({ job, action, text, isLast }: GzipRequest): void {
  const input = (received.get(job) ?? '') + text;
  if (!isLast) return void received.set(job, input);
  received.delete(job);
  ACTIONS[action](input).then(
    (output) => piecesOf(job, output).forEach(post),
    (error: unknown) => post({ job, error: String(error) }),
  );
}

// Android may inject the script more than once.
if (!('receiveGzipRequest' in window)) {
  Object.assign(window, { receiveGzipRequest });
  post('ready');
}
