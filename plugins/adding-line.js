const { CodeGenerator } = require('expo/config-plugins');

/** Makes a mod that adds a line under the one that `anchor` matches. It throws if none does. */
module.exports = (tag, anchor, newSrc) => (config) => {
  const options = { src: config.modResults.contents, newSrc, anchor, offset: 1, tag, comment: '//' };
  config.modResults.contents = CodeGenerator.mergeContents(options).contents;
  return config;
};
