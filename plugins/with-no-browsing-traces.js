const { withAppDelegate, withMainApplication } = require('expo/config-plugins');
const addingLine = require('./adding-line');

const TAG = 'no-browsing-traces';

/** `fetch` has no option for it, and the cache would keep pages and cookie values on disk. */
const withoutReplyCache = addingLine(
  TAG,
  /let delegate = ReactNativeDelegate\(\)/,
  '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
);

/**
 * No call removes all that pages store, and at launch no web view has it open yet.
 * The note is that of platform/web-views/sign-in-store.ts: with it, the user stays signed in.
 */
const withoutPageStorage = addingLine(
  TAG,
  /super\.onCreate\(\)/,
  '    if (!filesDir.resolve("sign-ins.json").exists()) getDir("webview", MODE_PRIVATE).deleteRecursively()',
);

module.exports = (config) => withMainApplication(withAppDelegate(config, withoutReplyCache), withoutPageStorage);
