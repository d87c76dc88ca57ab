import CookieManager from '@preeternal/react-native-cookie-manager';
import { File, Paths } from 'expo-file-system';
import type { SignInStore } from '~/types/platform';
import { nativeAddress } from '../native-address';
import { siteData } from './site-data';
import { IS_SEPARATE, saveCookies, setCookie } from './view-cookies';

/** Android's launch code looks for this file too: see plugins/with-no-browsing-traces.js. */
const noteFile = (): File => new File(Paths.document, 'sign-ins.json');

let isKept = false;

/** Also true before the app has taken up the last run's sign-ins. */
export function holdsSignIns(): boolean {
  return isKept || noteFile().exists;
}

function dropNote(): void {
  if (noteFile().exists) noteFile().delete();
}

export const signInStore: SignInStore = {
  isSeparate: IS_SEPARATE,
  cookieHeader: (url) => CookieManager.getCookieHeader(nativeAddress(url), { iosCookieStore: 'webKit' }),
  setCookie,
  async keep(note) {
    isKept = true;
    if (note === null) return dropNote();
    noteFile().write(note);
    await saveCookies();
  },
  readNote: async () => (noteFile().exists ? noteFile().text() : null),
  async clear() {
    dropNote();
    await siteData.clear();
    await CookieManager.clearAllStores();
    isKept = false;
  },
};
