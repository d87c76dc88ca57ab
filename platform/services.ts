import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import scripts from '~/collector/dist/scripts.json';
import { adaptFetch } from '~/lib/http/adapt-fetch';
import type { Platform } from '~/types/platform';
import { files } from './files';
import { printToPdf } from './print';
import { sql } from './sql';
import { openWebView } from './web-views/open-views';

let userAgent: Promise<string> | undefined;

export const platform: Platform = {
  scripts,
  openWebView,
  userAgent: () => (userAgent ??= Constants.getWebViewUserAgentAsync().then((agent) => agent ?? 'Mozilla/5.0')),
  fetch: adaptFetch(fetch),
  randomId: randomUUID,
  sql,
  files,
  printToPdf,
};
