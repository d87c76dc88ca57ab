// Android has one store for all views.
import CookieManager from '@preeternal/react-native-cookie-manager';

export const IS_SEPARATE = false;

export async function setCookie(url: string, header: string): Promise<void> {
  await CookieManager.setFromResponse(url, header);
}

/** Makes the cookies outlast the app. Android restores those with no expiry too. */
export function saveCookies(): Promise<void> {
  return CookieManager.flush();
}
