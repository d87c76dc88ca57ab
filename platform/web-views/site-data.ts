import { requireNativeModule } from 'expo';

/** From modules/site-data/. The web view library's `clearCache` does nothing on iOS, and leaves localStorage on Android. */
export const siteData = requireNativeModule<{ clear(): Promise<void> }>('SiteData');
