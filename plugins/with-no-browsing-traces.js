const { withAppDelegate, withMainApplication } = require('expo/config-plugins');
const addingLine = require('./adding-line');

const TAG = 'no-browsing-traces';

/** `fetch` has no option for it, and the cache would keep pages and cookie values on disk. */
const withoutReplyCache = addingLine(
  TAG,
  /let delegate = ReactNativeDelegate\(\)/,
  '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
);

/** No JavaScript reaches pages' localStorage, IndexedDB and service workers. At launch no web view has them open yet. */
const withoutPageStorage = addingLine(
  TAG,
  /super\.onCreate\(\)/,
  '    getDir("webview", MODE_PRIVATE).deleteRecursively()',
);

module.exports = (config) => withMainApplication(withAppDelegate(config, withoutReplyCache), withoutPageStorage);
