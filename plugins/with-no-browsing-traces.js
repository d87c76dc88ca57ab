const { CodeGenerator, withAppDelegate, withMainApplication } = require('expo/config-plugins');

/** Makes a mod that adds a line under the one that `anchor` matches. It throws if none does. */
const addingLine = (anchor, newSrc) => (config) => {
  const src = config.modResults.contents;
  const options = { src, newSrc, anchor, offset: 1, tag: 'no-browsing-traces', comment: '//' };
  config.modResults.contents = CodeGenerator.mergeContents(options).contents;
  return config;
};

/** `fetch` has no option for it, and the cache would keep pages and cookie values on disk. */
const withoutReplyCache = addingLine(
  /let delegate = ReactNativeDelegate\(\)/,
  '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
);

/** No JavaScript reaches pages' localStorage, IndexedDB and service workers. At launch no web view has them open yet. */
const withoutPageStorage = addingLine(/super\.onCreate\(\)/, '    getDir("webview", MODE_PRIVATE).deleteRecursively()');

module.exports = (config) => withMainApplication(withAppDelegate(config, withoutReplyCache), withoutPageStorage);
