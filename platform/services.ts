import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import scripts from '~/collector/dist/scripts.json';
import { toHex } from '~/lib/text/hex';
import type { Platform } from '~/types/platform';
import { fetch } from './fetch';
import { files } from './files';
import { printToPdf } from './print';
import { shrinkPicture } from './shrink-picture';
import { sql } from './sql';
import { readUserAgent } from './user-agent';
import { openLiveView, openWebView } from './web-views/open-views';
import { signInStore } from './web-views/sign-in-store';

let userAgent: Promise<string> | undefined;

export const platform: Platform = {
  scripts,
  openWebView,
  openLiveView,
  signInStore,
  userAgent: () => (userAgent ??= readUserAgent()),
  fetch,
  randomId: randomUUID,
  sql,
  files,
  sha256: async (bytes) => toHex(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource)),
  printToPdf,
  shrinkPicture,
};
